import {View} from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Gradient from '../../components/common/Gradient';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionHeader from '../../components/common/SectionHeader';
import PalettePicker from '../../components/feature/palette/PalettePicker';
import ModeArtwork from '../../components/feature/scene/ModeArtwork';
import SceneControls from '../../components/feature/scene/SceneControls';
import {GRADIENTS} from '../../constants/theme';
import {useModeAppearance} from '../../hooks/useModeAppearance';
import {useStartMode} from '../../hooks/useStartMode';
import {selectModeById} from '../../stores/selectors/modes';
import styles from './SceneDetail.style';

const SCRIM_LOCATIONS = [0, 0.45, 1];

const SceneDetailScreen = ({navigation, route}) => {
  const startMode = useStartMode();
  const mode = useModeAppearance(state =>
    selectModeById(state, route.params.modeId),
  );

  // Live Show replaces this screen, so it minimizes to the active-session bar.
  const startScene = () => {
    navigation.goBack();
    startMode(mode.id);
  };

  return (
    <Screen
      isFullBleed
      header={<ScreenHeader hasBackButton />}
      footer={<Button icon="play" label="Start" onPress={startScene} />}>
      <View style={styles.artwork}>
        <ModeArtwork mode={mode} resolution="full" />
        <View style={styles.labels}>
          <Gradient
            colors={GRADIENTS.fadeToBackground}
            locations={SCRIM_LOCATIONS}
          />
          <AppText variant="title">{mode.name}</AppText>
          <AppText>{mode.description}</AppText>
        </View>
      </View>
      <SceneControls modeId={mode.id} />
      <SectionHeader title="Palette" />
      <PalettePicker mode={mode} />
    </Screen>
  );
};

export default SceneDetailScreen;
