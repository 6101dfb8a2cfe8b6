import {expect, test} from './support/fixtures';
import {launchCampfire, leaveAndReturn} from './support/resume';

test.use({viewport: {width: 320, height: 568}});

test.beforeEach(async ({app}) => {
  await launchCampfire(app);
  await app.pressButton('Minimise');
});

test('brings Resume into view on a scrolled Home', async ({app}) => {
  await app.getControl('button', 'Movie Night').scrollIntoViewIfNeeded();
  await expect(app.getText('Switch to Beat Sync')).not.toBeInViewport();

  await leaveAndReturn(app);

  await expect(app.getControl('button', 'Resume Campfire')).toBeInViewport({
    ratio: 1,
  });
});

test('resumes from a stack screen', async ({app}) => {
  await app.openTab('Settings');
  await app.pressButton(/Calibration/);
  await leaveAndReturn(app);

  await app.pressButton('Resume Campfire');

  await expect(app.getControl('button', 'Stop')).toBeVisible();
});

test('scrolls to Resume on a Home that Live Show covered', async ({app}) => {
  await app.getControl('button', 'Movie Night').scrollIntoViewIfNeeded();
  await app.pressButton('Open Campfire');

  await leaveAndReturn(app);

  await expect(app.getControl('button', 'Not now')).toBeInViewport({ratio: 1});
});
