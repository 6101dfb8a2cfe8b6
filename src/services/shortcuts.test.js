import {installNativeModule} from '../../dev/testing/nativeModules';
import {createShortcutsService} from './shortcuts';

const STORM = {id: 'storm', name: 'Storm', url: 'emberbeat://start/storm'};

async function publishShortcuts(shortcuts) {
  const setShortcuts = jest.fn();
  installNativeModule('ios', 'EmberbeatShortcuts', {setShortcuts});
  await createShortcutsService().setShortcuts(shortcuts);
  return setShortcuts.mock.lastCall[0];
}

test('publishes only the fields that native code reads', async () => {
  const shortcut = {...STORM, isPinned: true, promptText: 'private text'};

  expect(await publishShortcuts([shortcut])).toEqual([
    {...STORM, isPinned: true},
  ]);
});

test('defaults isPinned to false', async () => {
  expect(await publishShortcuts([STORM])).toEqual([
    {...STORM, isPinned: false},
  ]);
});
