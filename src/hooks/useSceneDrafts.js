import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {useServices} from '../context/RuntimeContext';
import {generateDraft} from '../sceneAi/sceneGeneration';
import {
  selectPendingSceneById,
  selectSavedSceneById,
} from '../stores/selectors/scenes';
import {selectSceneSaveStatus} from '../stores/selectors/sceneSaving';

const FAILURE_MESSAGE = "Couldn't create that scene — try again";

/**
 * Generates drafts and appends each to `drafts`. `draft` is the selected one,
 * if any. Calls `onError` after a failed request.
 */
export function useSceneDrafts({onError}) {
  const {sceneAi} = useServices();
  const [generatedDrafts, setGeneratedDrafts] = useState([]);
  // A saved or pending scene replaces the draft with the same id.
  const drafts = useSelector(
    state =>
      generatedDrafts.map(
        draft =>
          selectSavedSceneById(state, draft.id) ??
          selectPendingSceneById(state, draft.id) ??
          draft,
      ),
    shallowEqual,
  );
  const unsavedDrafts = useSelector(
    state =>
      generatedDrafts.filter(
        draft => selectSceneSaveStatus(state, draft.id) === 'unsaved',
      ),
    shallowEqual,
  );
  const [draftIndex, setDraftIndex] = useState(0);
  const generation = useMutation({
    mutationKey: ['generateDraft'],
    mutationFn: moodText => generateDraft(sceneAi, moodText),
  });

  const appendDraft = draft => {
    setGeneratedDrafts([...generatedDrafts, draft]);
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
    drafts,
    unsavedDrafts,
    selectDraft,
    isGenerating: generation.isPending,
    errorMessage: generation.isError ? FAILURE_MESSAGE : null,
    requestDraft,
    cancelRequest: generation.reset,
  };
}
