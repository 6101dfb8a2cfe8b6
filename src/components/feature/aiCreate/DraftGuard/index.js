import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectSavedSceneById} from '../../../../stores/selectors/scenes';
import {discardDrafts} from '../../../../stores/thunks/scenes';
import {openMyScenes} from '../../../../utils/navigation';
import DiscardGuard from '../../form/DiscardGuard';

function getDiscardMessage(unsavedDrafts) {
  if (unsavedDrafts.length === 0) {
    return {
      title: 'Discard your mood?',
      description: 'What you wrote will be lost.',
    };
  }
  if (unsavedDrafts.length === 1) {
    return {
      title: 'Discard this scene?',
      description: `“${unsavedDrafts[0].name}” hasn't been saved.`,
    };
  }
  return {
    title: `Discard ${unsavedDrafts.length} versions?`,
    description: "They haven't been saved.",
  };
}

/**
 * Opens My Scenes once all `drafts` are saved, unless `hasUnusedMood`. Closing
 * the screen with `unsavedDrafts` or `hasUnusedMood` requires confirmation.
 */
const DraftGuard = ({drafts, unsavedDrafts, hasUnusedMood}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const lastSavedId = useSelector(state =>
    drafts.every(({id}) => selectSavedSceneById(state, id))
      ? drafts.at(-1)?.id
      : undefined,
  );
  // Each save is handled once, so that clearing the mood afterwards does not navigate.
  const handledIdRef = useRef(undefined);

  useFocusEffect(
    useCallback(() => {
      if (
        lastSavedId &&
        lastSavedId !== handledIdRef.current &&
        !hasUnusedMood
      ) {
        openMyScenes(navigation, lastSavedId);
      }
      handledIdRef.current = lastSavedId;
    }, [hasUnusedMood, lastSavedId, navigation]),
  );

  return (
    <DiscardGuard
      {...getDiscardMessage(unsavedDrafts)}
      hasUnsavedChanges={hasUnusedMood || unsavedDrafts.length > 0}
      onDiscard={() => dispatch(discardDrafts(drafts.map(({id}) => id)))}
    />
  );
};

export default DraftGuard;
