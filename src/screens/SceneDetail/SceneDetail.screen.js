import {View} from 'react-native';
import AppText from '../../components/common/AppText';
import Gradient from '../../components/common/Gradient';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionHeader from '../../components/common/SectionHeader';
import SideFade from '../../components/common/SideFade';
import PlaysInButton from '../../components/feature/lights/PlaysInButton';
import PalettePicker from '../../components/feature/palette/PalettePicker';
import ModeArtwork from '../../components/feature/scene/ModeArtwork';
import SceneControls from '../../components/feature/scene/SceneControls';
import ModeTimerRow from '../../components/feature/sleep/ModeTimerRow';
import {GRADIENTS} from '../../constants/theme';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useModeAppearance} from '../../hooks/useModeAppearance';
import {selectModeById} from '../../stores/selectors/modes';
import ResetButton from './ResetButton';
import styles from './SceneDetail.style';
import SceneDetailFooter from './SceneDetailFooter';

const SCRIM_LOCATIONS = [0, 0.45, 1];

const SceneDetailScreen = ({route}) => {
  const isShortScreen = useIsShortScreen();
  const mode = useModeAppearance(state =>
    selectModeById(state, route.params.modeId),
  );

  return (
    <Screen
      isFullBleed
      header={
        <ScreenHeader
          hasBackButton
          trailing={<ResetButton modeId={mode.id} name={mode.name} />}
        />
      }
      footer={<SceneDetailFooter modeId={mode.id} />}>
      <View style={[styles.artwork, !isShortScreen && styles.tallArtwork]}>
        <ModeArtwork mode={mode} resolution="full" />
        <SideFade />
        <View style={styles.labels}>
          <Gradient
            colors={GRADIENTS.fadeToBackground}
            locations={SCRIM_LOCATIONS}
          />
          <AppText variant="title">{mode.name}</AppText>
          <AppText>{mode.description}</AppText>
        </View>
      </View>
      <PlaysInButton modeId={mode.id} />
      <SceneControls modeId={mode.id} />
      <SectionHeader title="Palette" />
      <PalettePicker mode={mode} />
      <ModeTimerRow modeId={mode.id} />
    </Screen>
  );
};

export default SceneDetailScreen;
