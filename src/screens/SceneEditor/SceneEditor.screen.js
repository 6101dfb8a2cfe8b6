import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import DiscardGuard from '../../components/feature/form/DiscardGuard';
import SceneNameField from '../../components/feature/scene/SceneNameField';
import BeatReactiveField from '../../components/feature/sceneEditor/BeatReactiveField';
import ColorsField from '../../components/feature/sceneEditor/ColorsField';
import EditorFooter from '../../components/feature/sceneEditor/EditorFooter';
import LandscapeField from '../../components/feature/sceneEditor/LandscapeField';
import MotionField from '../../components/feature/sceneEditor/MotionField';
import {
  IntensityField,
  SpeedField,
} from '../../components/feature/sceneEditor/SliderFields';
import SoundField from '../../components/feature/sceneEditor/SoundField';
import {useFieldScroll} from '../../hooks/useFieldScroll';
import {useSceneForm} from '../../hooks/useSceneForm';
import {discardDrafts} from '../../stores/thunks/scenes';
import {openMyScenes} from '../../utils/navigation';
import styles from './SceneEditor.style';

/**
 * Edits `route.params.scene`, a saved scene or a draft, or else a new scene. A
 * save opens My Scenes, or the previous screen if `route.params.shouldGoBack`.
 */
const SceneEditorScreen = ({navigation, route}) => {
  const {scene, shouldGoBack} = route.params ?? {};
  const dispatch = useDispatch();
  const {scrollViewRef, handleFieldLayout, scrollToField} = useFieldScroll();
  const form = useSceneForm(scene, {onInvalid: scrollToField});
  const {control, mode, isComplete} = form;

  // An effect, so that DiscardGuard is disabled before the navigation.
  useFocusEffect(
    useCallback(() => {
      if (!isComplete) {
        return;
      }
      if (shouldGoBack) {
        navigation.goBack();
      } else {
        openMyScenes(navigation, mode.id);
      }
    }, [isComplete, mode.id, navigation, shouldGoBack]),
  );

  return (
    <Screen
      isFullBleed
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader hasBackButton />}
      footer={<EditorFooter form={form} />}>
      <LandscapeField control={control} />
      <View onLayout={handleFieldLayout}>
        <SceneNameField control={control} inputStyle={styles.name} />
      </View>
      <RowGroup>
        <ColorsField
          control={control}
          mode={mode}
          onOpenSheet={form.resumeEditing}
        />
        <MotionField control={control} />
        <SoundField control={control} />
        <IntensityField control={control} />
        <SpeedField control={control} />
        <BeatReactiveField control={control} />
      </RowGroup>
      <DiscardGuard
        hasUnsavedChanges={form.hasUnsavedChanges}
        title="Discard your changes?"
        description="They haven't been saved yet."
        onDiscard={() => dispatch(discardDrafts([mode.id]))}
      />
    </Screen>
  );
};

export default SceneEditorScreen;
