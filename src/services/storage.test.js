import {createStorageService} from './storage';

test('reads a value that an earlier launch stored', async () => {
  await createStorageService().setItem('scenes', '[]');

  expect(await createStorageService().getItem('scenes')).toBe('[]');
});

test('returns null for a removed key', async () => {
  const storage = createStorageService();
  await storage.setItem('palettes', '[]');

  await storage.removeItem('palettes');

  expect(await storage.getItem('palettes')).toBeNull();
});

test('lists the stored keys', async () => {
  const storage = createStorageService();

  await storage.setItem('settings', '{}');

  expect(await storage.getAllKeys()).toContain('settings');
});
