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
import ResumePrompt from '../../components/feature/home/ResumePrompt';
import SceneTile from '../../components/feature/scene/SceneTile';
import MicrophonePrompt from '../../components/feature/session/MicrophonePrompt';
import SensitivityRow from '../../components/feature/session/SensitivityRow';
import SleepTimerRow from '../../components/feature/sleep/SleepTimerRow';
import {PRESETS} from '../../constants/presets';
import {ROUTES} from '../../constants/routes';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {
  selectEnabledLightCount,
  selectLightListStatus,
} from '../../stores/selectors/lights';
import {selectKeepScreenDark} from '../../stores/selectors/session';
import {setKeepScreenDark} from '../../stores/thunks/session';
import {formatCount} from '../../utils/text';

const renderSceneTile = ({item: preset}) => (
  <SceneTile modeId={preset.presetKey} isCompact />
);

const HomeScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const lightCount = useSelector(selectEnabledLightCount);
  const isLoading = useSelector(selectLightListStatus) === 'loading';
  const keepScreenDark = useSelector(selectKeepScreenDark);
  const brandMark = useIsLargeText() ? <Logo /> : <Wordmark />;

  const lightCountChip = (
    <Chip
      icon={
        isLoading || lightCount > 0 ? 'lightbulb-group' : 'lightbulb-group-off'
      }
      label={isLoading ? 'Lights' : formatCount(lightCount, 'light')}
      onPress={() => navigation.navigate(ROUTES.lightPicker)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader leading={brandMark} trailing={lightCountChip} />}>
      <RestorePrompt />
      <ResumePrompt />
      {lightCount > 0 ? <BeatSyncCard /> : <NoLightsCard />}
      <MicrophonePrompt />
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
