const LONG_PRESS_DURATION_MS = 900;

export const SHORT_SWIPE_DISTANCE = 110;
export const FULL_SWIPE_DISTANCE = 260;

/** 40 graphemes, the longest allowed scene name. */
export const LONGEST_SCENE_NAME = 'Midsummer Moonlight Over Windermere Bay🌙';

export const getSceneRow = (page, sceneName) =>
  page.getByRole('button', {name: `${sceneName}, `});

export async function openAiCreate(app) {
  await app.openTab('My Scenes');
  await app.pressButton('Create');
}

export async function openSceneEditor(app) {
  await app.openTab('My Scenes');
  await app.pressButton('Build it yourself');
}

export async function submitMood(app, moodText = 'calm ocean at dusk') {
  await app.getControl('textbox', 'Mood').fill(moodText);
  await app.pressButton('Generate');
}

export const longPressScene = (page, sceneName) =>
  getSceneRow(page, sceneName).click({delay: LONG_PRESS_DURATION_MS});

/** Drags a scene's row `distance` points to the left. */
export async function swipeScene(page, sceneName, distance) {
  const row = getSceneRow(page, sceneName);
  await row.hover();
  const box = await row.boundingBox();
  const startX = box.x + box.width - 20;
  const centerY = box.y + box.height / 2;
  await page.mouse.move(startX, centerY);
  await page.mouse.down();
  await page.mouse.move(startX - distance, centerY, {steps: 12});
  await page.mouse.up();
}
