import {useEffect, useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Keyboard, ScrollView} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import AvailabilityNotice from '../../components/feature/aiCreate/AvailabilityNotice';
import DraftPager from '../../components/feature/aiCreate/DraftPager';
import GenerationFooter from '../../components/feature/aiCreate/GenerationFooter';
import GenerationPreview from '../../components/feature/aiCreate/GenerationPreview';
import MoodField from '../../components/feature/aiCreate/MoodField';
import MoodSuggestions from '../../components/feature/aiCreate/MoodSuggestions';
import DiscardGuard from '../../components/feature/form/DiscardGuard';
import {ROUTES} from '../../constants/routes';
import {MOOD_SUGGESTIONS} from '../../constants/sceneAi';
import {useAiAvailability} from '../../hooks/useAiAvailability';
import {useSceneDrafts} from '../../hooks/useSceneDrafts';
import {selectIsOnline} from '../../stores/selectors/device';
import {selectSavedSceneById} from '../../stores/selectors/scenes';
import {normalizeText} from '../../utils/text';
import styles from './AiCreate.style';

// Below this height the suggestions shrink, so that the preview stays in view.
const MIN_REGULAR_HEIGHT = 640;

const AiCreateScreen = ({navigation}) => {
  const scrollViewRef = useRef(null);
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
  const isOnline = useSelector(selectIsOnline);
  const availability = useAiAvailability();
  const drafts = useSceneDrafts({onError: availability.refreshStatus});
  const {draft, draftCount, isGenerating} = drafts;
  const savedSceneId = useSelector(
    state => selectSavedSceneById(state, draft?.id)?.id,
  );
  const {control, handleSubmit, setValue} = useForm({
    defaultValues: {moodText: ''},
  });
  const moodText = normalizeText(useWatch({control, name: 'moodText'}));

  const hasTypedMood = moodText !== '' && !MOOD_SUGGESTIONS.includes(moodText);
  const isPreviewEmpty = !draft && !isGenerating;
  const canGenerate = isOnline && availability.status === 'available';
  const isFormVisible =
    availability.status !== 'unsupported' || !isPreviewEmpty;

  // Brings the preview into view when a request starts and when it ends.
  useEffect(() => {
    if (!isPreviewEmpty) {
      scrollViewRef.current.scrollToEnd();
    }
  }, [isGenerating, isPreviewEmpty]);

  useEffect(() => {
    if (savedSceneId) {
      navigation.popTo(ROUTES.tabs, {
        screen: ROUTES.myScenes,
        params: {savedSceneId},
      });
    }
  }, [navigation, savedSceneId]);

  const submitMood = handleSubmit(values => {
    if (canGenerate) {
      Keyboard.dismiss();
      drafts.requestDraft(normalizeText(values.moodText));
    }
  });
  const applySuggestion = suggestion =>
    setValue('moodText', suggestion, {shouldValidate: true});

  const pager = draftCount > 1 && !isGenerating && (
    <DraftPager
      draftIndex={drafts.draftIndex}
      draftCount={draftCount}
      onIndexChange={drafts.selectDraft}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="AI Create" hasBackButton trailing={pager} />}
      footer={
        <GenerationFooter
          draft={draft}
          moodText={moodText}
          errorMessage={drafts.errorMessage}
          canGenerate={canGenerate}
          isGenerating={isGenerating}
          onGenerate={submitMood}
        />
      }>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <AvailabilityNotice {...availability} />
        {isFormVisible && (
          <>
            <MoodField control={control} onSubmit={submitMood} />
            {(isPreviewEmpty || !isCompact) && (
              <MoodSuggestions
                isWrapped={isPreviewEmpty && !isCompact}
                hasTypedMood={hasTypedMood}
                onSelect={applySuggestion}
              />
            )}
            <GenerationPreview drafts={drafts} isCompact={isCompact} />
          </>
        )}
      </ScrollView>
      <DiscardGuard
        hasUnsavedChanges={!savedSceneId && (hasTypedMood || draftCount > 0)}
        title={draft ? 'Discard this scene?' : 'Discard your mood?'}
        description={
          draft
            ? `“${draft.name}” hasn't been saved.`
            : 'What you wrote will be lost.'
        }
      />
    </Screen>
  );
};

export default AiCreateScreen;
