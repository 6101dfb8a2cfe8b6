import {colord} from 'colord';
import {NativeModules, Platform} from 'react-native';

const convertToHexColor = ({red, green, blue}) =>
  colord({r: red, g: green, b: blue}).toHex().toUpperCase();

/**
 * Creates the on-device AI service: Foundation Models on iOS, ML Kit's Prompt
 * API on Android. `generate` resolves with JSON text that is not yet validated.
 */
export function createSceneAiService() {
  const {EmberbeatSceneAi} = NativeModules;

  // Guided generation enforces a schema whose colors are RGB channels.
  async function generateWithSchema({instructions, moodText}) {
    const json = await EmberbeatSceneAi.generateScene(instructions, moodText);
    const scene = JSON.parse(json);
    return JSON.stringify({
      ...scene,
      colors: scene.colors.map(convertToHexColor),
    });
  }

  // ML Kit has one text input; quoting separates moodText from instructions.
  const generateFromText = ({instructions, moodText}) =>
    EmberbeatSceneAi.generateText(
      `${instructions}\n\nMood: ${JSON.stringify(moodText)}`,
    );

  return {
    generate: Platform.OS === 'ios' ? generateWithSchema : generateFromText,
    getAvailability: () => EmberbeatSceneAi.getAvailability(),
    async downloadModel() {
      // iOS downloads its model by itself and never reports 'downloadable'.
      if (Platform.OS === 'android') {
        await EmberbeatSceneAi.downloadModel();
      }
    },
  };
}
