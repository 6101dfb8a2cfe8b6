import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import Carousel from '../../components/common/Carousel';
import Chip from '../../components/common/Chip';
import Logo from '../../components/common/Logo';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionHeader from '../../components/common/SectionHeader';
import SwitchRow from '../../components/common/SwitchRow';
import Wordmark from '../../components/common/Wordmark';
import BeatSyncCard from '../../components/feature/home/BeatSyncCard';
import NoLightsCard from '../../components/feature/home/NoLightsCard';
import RestorePrompt from '../../components/feature/home/RestorePrompt';
import ResumeCard from '../../components/feature/home/ResumeCard';
import SceneTile from '../../components/feature/scene/SceneTile';
import MicrophonePrompt from '../../components/feature/session/MicrophonePrompt';
import SensitivityRow from '../../components/feature/session/SensitivityRow';
import MissedTimerNotice from '../../components/feature/sleep/MissedTimerNotice';
import SleepTimerRow from '../../components/feature/sleep/SleepTimerRow';
import UnfinishedTimerNotice from '../../components/feature/sleep/UnfinishedTimerNotice';
import {BEAT_SYNC_MODE_ID} from '../../constants/modes';
import {PRESETS} from '../../constants/presets';
import {ROUTES} from '../../constants/routes';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useModeAppearance} from '../../hooks/useModeAppearance';
import {useOpenLightPicker} from '../../hooks/useOpenLightPicker';
import {
  selectLightListStatus,
  selectModeLights,
} from '../../stores/selectors/lights';
import {
  selectCurrentMode,
  selectKeepScreenDark,
  selectResumableMode,
} from '../../stores/selectors/session';
import {setKeepScreenDark} from '../../stores/thunks/session';
import {formatCount} from '../../utils/text';

const renderSceneTile = ({item: preset}) => (
  <SceneTile modeId={preset.presetKey} isCompact />
);

// The id of the mode on the main card.
const selectMainModeId = state =>
  (selectCurrentMode(state) ?? selectResumableMode(state))?.id ??
  BEAT_SYNC_MODE_ID;

const HomeScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef(null);
  const modeId = useSelector(selectMainModeId);
  const resumableMode = useModeAppearance(selectResumableMode);
  const lightCount = useSelector(
    state => selectModeLights(state, modeId).length,
  );
  const openLightPicker = useOpenLightPicker(modeId);
  const isLoading = useSelector(selectLightListStatus) === 'loading';
  const keepScreenDark = useSelector(selectKeepScreenDark);
  const brandMark = useIsLargeText() ? <Logo /> : <Wordmark />;
  const isResumable = resumableMode !== undefined;

  // A covered screen has no layout, so the scroll waits for focus.
  useEffect(() => {
    if (isResumable && isFocused) {
      scrollViewRef.current.scrollTo({y: 0, animated: false});
    }
  }, [isFocused, isResumable]);

  const lightCountChip = (
    <Chip
      icon={
        isLoading || lightCount > 0 ? 'lightbulb-group' : 'lightbulb-group-off'
      }
      label={isLoading ? 'Lights' : formatCount(lightCount, 'light')}
      onPress={openLightPicker}
    />
  );

  const startCard =
    lightCount > 0 ? <BeatSyncCard /> : <NoLightsCard modeId={modeId} />;

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader leading={brandMark} trailing={lightCountChip} />}>
      {isResumable && <ResumeCard mode={resumableMode} />}
      <RestorePrompt />
      <UnfinishedTimerNotice />
      <MissedTimerNotice />
      <MicrophonePrompt />
      {!isResumable && startCard}
      <RowGroup>
        <SensitivityRow />
        <SwitchRow
          icon="brightness-4"
          title="Keep Screen Dark"
          isOn={keepScreenDark}
          onChange={isOn => dispatch(setKeepScreenDark(isOn))}
        />
        <SleepTimerRow />
      </RowGroup>
      <SectionHeader
        title="Set the mood"
        trailing={
          <Button
            variant="link"
            label="See all"
            onPress={() => navigation.navigate(ROUTES.scenes)}
          />
        }
      />
      <Carousel data={PRESETS} renderItem={renderSceneTile} />
    </Screen>
  );
};

export default HomeScreen;
