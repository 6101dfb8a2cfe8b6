import {WaveFile} from 'wavefile';
import {createDemoTrack} from '../dev/demoTrack';
import {expect, test} from './support/fixtures';

test.use({
  viewport: {width: 1360, height: 900},
  safeAreaInsets: {top: 0, bottom: 0},
});

function createWavFile(tempoBpm) {
  const {samples, sampleRate} = createDemoTrack({tempoBpm});
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, sampleRate, '32f', samples);
  return {
    name: 'track.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from(waveFile.toBuffer()),
  };
}

test.beforeEach(async ({app}) => {
  await app.launch();
  await app.pressButton('Beat Sync');
});

test('Beat Sync follows an audio file', async ({app, page}) => {
  await page.getByLabel('Audio source').selectOption('Audio file');

  await page
    .getByLabel('Audio file', {exact: true})
    .setInputFiles(createWavFile(100));

  await expect(app.getText(/^(99|100|101)$/)).toBeVisible();
});

test('a file that is not audio is reported', async ({page}) => {
  await page.getByLabel('Audio source').selectOption('Audio file');

  await page.getByLabel('Audio file', {exact: true}).setInputFiles({
    name: 'notes.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByText(/Unable to decode/)).toBeVisible();
});

test('unplugging a light raises the banner', async ({app}) => {
  await app.pressControl('checkbox', 'Corner');

  await expect(app.getText('1 light not responding')).toBeVisible();
});

test('a light that is switched off elsewhere stays off in a mixed home', async ({
  app,
  page,
}) => {
  const getState = lightId => app.callFake('lights', 'getState', lightId);
  await page.getByLabel('Kind of home').selectOption('Mixed');
  await expect
    .poll(() => getState('sofa'))
    .toMatchObject({colorTemperatureMireds: null});

  await app.pressButton('Change elsewhere');
  await app.saveScreenshot('preview-tools');
  await app.pressButton('Stop');

  await expect.poll(() => getState('shelf')).toMatchObject({hue: null});
  expect(await getState('sofa')).toMatchObject({on: false});
});
