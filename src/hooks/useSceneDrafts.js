import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../context/RuntimeContext';
import {generateDraft} from '../sceneAi/sceneGeneration';

const FAILURE_MESSAGE = "Couldn't create that scene — try again";

/**
 * Generates drafts and keeps each one, so that regenerating loses nothing.
 * `draft` is the selected one, if any. `onError` follows a failed request.
 */
export function useSceneDrafts({onError}) {
  const {sceneAi} = useServices();
  const [drafts, setDrafts] = useState([]);
  const [draftIndex, setDraftIndex] = useState(0);
  const generation = useMutation({
    mutationKey: ['generateDraft'],
    mutationFn: moodText => generateDraft(sceneAi, moodText),
  });

  const appendDraft = draft => {
    setDrafts([...drafts, draft]);
    setDraftIndex(drafts.length);
    AccessibilityInfo.announceForAccessibility(`${draft.name} is ready`);
  };

  const selectDraft = index => {
    setDraftIndex(index);
    AccessibilityInfo.announceForAccessibility(drafts[index].name);
  };

  // Callbacks passed to `mutate` do not run for a superseded or reset request.
  const requestDraft = moodText =>
    generation.mutate(moodText, {onSuccess: appendDraft, onError});

  return {
    draft: drafts[draftIndex],
    draftIndex,
    draftCount: drafts.length,
    selectDraft,
    isGenerating: generation.isPending,
    errorMessage: generation.isError ? FAILURE_MESSAGE : null,
    requestDraft,
    cancelRequest: generation.reset,
  };
}
