import {createLight} from '../../dev/lights.fake';
import {expect, test} from '../support/fixtures';

test('storage error', async ({app}) => {
  await app.launch({rawItems: {'persist:scenes': '{corrupt'}});
  await expect(app.getText('Start fresh')).toBeVisible();
  await app.saveScreenshot('storage-error');
});

test.describe(() => {
  test.use({expectedConsoleError: /Objects are not valid as a React child/});

  test('crash', async ({app}) => {
    await app.launch({
      fakes: {lights: {lights: [createLight({id: 'sofa', roomName: {}})]}},
    });
    await expect(app.getText('Something went wrong')).toBeVisible();
    await app.saveScreenshot('crash');
  });
});
