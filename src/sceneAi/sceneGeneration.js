import {GENERATION_TIMEOUT_MS} from '../constants/sceneAi';
import {createId} from '../utils/ids';
import {rejectAfterTimeout} from '../utils/promises';
import {createScenePrompt} from './scenePrompt';
import {parseSceneReply} from './sceneReply';

/**
 * Generates a draft: a scene in its stored shape, without `createdAt`.
 * Rejects on a model error, a parse failure or GENERATION_TIMEOUT_MS.
 */
export async function generateDraft(sceneAi, moodText) {
  const replyText = await rejectAfterTimeout(
    sceneAi.generate(createScenePrompt(moodText)),
    GENERATION_TIMEOUT_MS,
  );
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
