import {useEffect, useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import AvailabilityNotice from '../../components/feature/aiCreate/AvailabilityNotice';
import DraftGuard from '../../components/feature/aiCreate/DraftGuard';
import DraftPager from '../../components/feature/aiCreate/DraftPager';
import GenerationFooter from '../../components/feature/aiCreate/GenerationFooter';
import GenerationPreview from '../../components/feature/aiCreate/GenerationPreview';
import MoodField from '../../components/feature/aiCreate/MoodField';
import MoodSuggestions from '../../components/feature/aiCreate/MoodSuggestions';
import {ROUTES} from '../../constants/routes';
import {MOOD_SUGGESTIONS} from '../../constants/sceneAi';
import {useAiAvailability} from '../../hooks/useAiAvailability';
import {useSceneDrafts} from '../../hooks/useSceneDrafts';
import {selectIsOnline} from '../../stores/selectors/device';
import {normalizeText} from '../../utils/text';

// Below this height the suggestions shrink, so that the preview stays in view.
const MIN_REGULAR_HEIGHT = 640;

const AiCreateScreen = ({navigation}) => {
  const scrollViewRef = useRef(null);
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
  const isOnline = useSelector(selectIsOnline);
  const availability = useAiAvailability();
  const sceneDrafts = useSceneDrafts({onError: availability.refreshStatus});
  const {draft, drafts, unsavedDrafts, isGenerating} = sceneDrafts;
  const {control, handleSubmit, setValue} = useForm({
    defaultValues: {moodText: ''},
  });
  const moodText = normalizeText(useWatch({control, name: 'moodText'}));

  const hasTypedMood = moodText !== '' && !MOOD_SUGGESTIONS.includes(moodText);
  const hasUnusedMood =
    hasTypedMood && !drafts.some(({promptText}) => promptText === moodText);
  const isPreviewEmpty = !draft && !isGenerating;
  const canGenerate = isOnline && availability.status === 'available';
  const isFormVisible =
    availability.status !== 'unsupported' || !isPreviewEmpty;

  // Scrolls to AvailabilityNotice, or to the preview as a request starts and
  // ends.
  useEffect(() => {
    if (!canGenerate && !isGenerating) {
      scrollViewRef.current.scrollTo({y: 0});
    } else if (!isPreviewEmpty) {
      scrollViewRef.current.scrollToEnd();
    }
  }, [canGenerate, isGenerating, isPreviewEmpty]);

  const submitMood = handleSubmit(values => {
    if (canGenerate) {
      Keyboard.dismiss();
      sceneDrafts.requestDraft(normalizeText(values.moodText));
    }
  });
  const setMood = text => setValue('moodText', text, {shouldValidate: true});

  const showDraft = index => {
    sceneDrafts.selectDraft(index);
    if (!hasUnusedMood) {
      setMood(drafts[index].promptText);
    }
  };

  // `shouldGoBack` keeps this screen mounted while it has unsaved state.
  const openEditor = scene =>
    navigation.navigate(ROUTES.sceneEditor, {
      scene,
      shouldGoBack:
        hasUnusedMood || unsavedDrafts.some(({id}) => id !== scene?.id),
    });

  const pager = drafts.length > 1 && !isGenerating && (
    <DraftPager
      draftIndex={sceneDrafts.draftIndex}
      draftCount={drafts.length}
      onIndexChange={showDraft}
    />
  );

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader title="AI Create" hasBackButton trailing={pager} />}
      footer={
        <GenerationFooter
          draft={draft}
          moodText={moodText}
          errorMessage={sceneDrafts.errorMessage}
          canGenerate={canGenerate}
          isGenerating={isGenerating}
          onGenerate={submitMood}
        />
      }>
      <AvailabilityNotice {...availability} onBuild={() => openEditor()} />
      {isFormVisible && (
        <>
          <MoodField control={control} onSubmit={submitMood} />
          {(isPreviewEmpty || !isCompact) && (
            <MoodSuggestions
              isWrapped={isPreviewEmpty && !isCompact}
              hasTypedMood={hasTypedMood}
              onSelect={setMood}
            />
          )}
          <GenerationPreview
            sceneDrafts={sceneDrafts}
            isCompact={isCompact}
            isMoodVisible={draft?.promptText !== moodText}
            onEdit={() => openEditor(draft)}
          />
        </>
      )}
      <DraftGuard
        drafts={drafts}
        unsavedDrafts={unsavedDrafts}
        hasUnusedMood={hasUnusedMood}
      />
    </Screen>
  );
};

export default AiCreateScreen;
