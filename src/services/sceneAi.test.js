import {installNativeModule} from '../../dev/testing/nativeModules';
import {createSceneAiService} from './sceneAi';

const PROMPT = {instructions: 'Design a scene.', moodText: 'a "calm"\nocean'};
const GUIDED_REPLY = JSON.stringify({
  name: 'Dusk',
  colors: [
    {red: 14, green: 81, blue: 133},
    {red: 255, green: 0, blue: 10},
  ],
});

function createTestService(os, methods) {
  installNativeModule(os, 'EmberbeatSceneAi', methods);
  return createSceneAiService();
}

describe('on iOS', () => {
  test('keeps moodText out of the instructions', async () => {
    const generateScene = jest.fn().mockResolvedValue(GUIDED_REPLY);

    await createTestService('ios', {generateScene}).generate(PROMPT);

    expect(generateScene).toHaveBeenCalledWith(
      PROMPT.instructions,
      PROMPT.moodText,
    );
  });

  test('converts RGB channels to hex colors', async () => {
    const generateScene = async () => GUIDED_REPLY;

    const json = await createTestService('ios', {generateScene}).generate(
      PROMPT,
    );

    expect(JSON.parse(json)).toEqual({
      name: 'Dusk',
      colors: ['#0E5185', '#FF000A'],
    });
  });

  test('resolves downloadModel without a native method', async () => {
    await expect(
      createTestService('ios').downloadModel(),
    ).resolves.toBeUndefined();
  });
});

describe('on Android', () => {
  test('appends moodText as one quoted line', async () => {
    const generateText = jest.fn();

    await createTestService('android', {generateText}).generate(PROMPT);

    expect(generateText).toHaveBeenCalledWith(
      'Design a scene.\n\nMood: "a \\"calm\\"\\nocean"',
    );
  });

  test('returns a malformed reply unchanged', async () => {
    const generateText = async () => '{"name":';

    const sceneAi = createTestService('android', {generateText});

    expect(await sceneAi.generate(PROMPT)).toBe('{"name":');
  });

  test('rejects when the model download fails', async () => {
    const downloadModel = jest.fn().mockRejectedValue(new Error('Disk full'));

    const sceneAi = createTestService('android', {downloadModel});

    await expect(sceneAi.downloadModel()).rejects.toThrow('Disk full');
  });
});
