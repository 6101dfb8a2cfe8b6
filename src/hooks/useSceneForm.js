import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {convertSceneToMode, selectModeById} from '../stores/selectors/modes';
import {selectSavedScenes} from '../stores/selectors/scenes';
import {selectSceneSaveStatus} from '../stores/selectors/sceneSaving';
import {overwriteScene} from '../stores/thunks/scenes';
import {
  applyFormValues,
  convertModeToFormValues,
  createStarterDraft,
} from '../utils/sceneForm';
import {showToast} from '../utils/toast';
import {useSaveScene} from './useSaveScene';

function getInitialState(
  state,
  scene = createStarterDraft(selectSavedScenes(state)),
) {
  return {
    scene,
    mode: selectModeById(state, scene.id) ?? convertSceneToMode(scene),
  };
}

/**
 * The scene editor's form. `mode` is the scene as it was at mount, and
 * `isComplete` is true once the form's current values are saved.
 * @param {object} [initialScene] A saved scene or a draft; a starter by default.
 * @param {Function} options.onInvalid Called when a submit fails validation.
 */
export function useSceneForm(initialScene, {onInvalid}) {
  const {dispatch, getState} = useStore();
  const saveNewScene = useSaveScene();
  const [{scene, mode}] = useState(() =>
    getInitialState(getState(), initialScene),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saveStatus = useSelector(state =>
    selectSceneSaveStatus(state, scene.id),
  );
  const {
    control,
    getValues,
    handleSubmit,
    reset,
    formState: {isDirty},
  } = useForm({defaultValues: convertModeToFormValues(mode)});

  /** Returns a press handler that passes the edited scene to `onValid`. */
  const createSubmitHandler = onValid =>
    handleSubmit(values => {
      Keyboard.dismiss();
      onValid({
        createdAt: Date.now(),
        ...applyFormValues(scene, values, mode.palette.colors),
      });
    }, onInvalid);

  // At the free limit a save completes later, so `isDirty` must track newer edits.
  const markSubmitted = () => {
    reset(getValues(), {keepValues: true});
    setHasSubmitted(true);
  };

  const saveScene = createSubmitHandler(editedScene => {
    markSubmitted();
    if (saveStatus === 'saved') {
      dispatch(overwriteScene(editedScene));
      showToast('Changes saved');
    } else {
      saveNewScene(editedScene);
    }
  });

  return {
    control,
    mode,
    isComplete: hasSubmitted && !isDirty && saveStatus === 'saved',
    hasUnsavedChanges: isDirty || (hasSubmitted && saveStatus === 'unsaved'),
    createSubmitHandler,
    markSubmitted,
    // Keeps the editor open after a purchase has saved its pending scene.
    resumeEditing: () => setHasSubmitted(false),
    saveScene,
  };
}
