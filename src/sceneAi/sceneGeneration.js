import {GENERATION_TIMEOUT_MS} from '../constants/sceneAi';
import {createId} from '../utils/ids';
import {createScenePrompt} from './scenePrompt';
import {parseSceneReply} from './sceneReply';

function requestReply(sceneAi, prompt) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No reply within ${GENERATION_TIMEOUT_MS} ms`)),
      GENERATION_TIMEOUT_MS,
    );
    sceneAi
      .generate(prompt)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Generates a draft: a scene in its stored shape, without `createdAt`.
 * Rejects on a model error, a parse failure or GENERATION_TIMEOUT_MS.
 */
export async function generateDraft(sceneAi, moodText) {
  const replyText = await requestReply(sceneAi, createScenePrompt(moodText));
  const parsedReply = parseSceneReply(replyText, moodText);
  if (!parsedReply) {
    throw new Error(`replyText is not a valid scene: ${replyText}`);
  }
  const {colors, ...sceneFields} = parsedReply;
  return {
    ...sceneFields,
    id: createId(),
    palette: {id: createId(), colors},
    promptText: moodText,
  };
}
