import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import PaletteStrip from '../../palette/PaletteStrip';
import LevelMeter from '../../session/LevelMeter';
import LiveLightGrid from '../LiveLightGrid';
import PulseView from '../PulseView';
import RejoinRow from '../RejoinRow';
import styles from './style';

/** The lights, the level meter and the palette. A scene has no BeatRing, so its beat indicator is here. */
const LightPanel = ({
  mode: {id, type, palette},
  colors,
  pulse,
  lightStates,
  onPressPalette,
}) => (
  <Card style={styles.panel}>
    <LiveLightGrid modeId={id} lightStates={lightStates} />
    <RejoinRow />
    <View style={styles.meterRow}>
      <LevelMeter />
      {type !== 'beat' && (
        <PulseView
          testID="beat-indicator"
          accessible
          role="img"
          aria-label="Beat indicator"
          pulse={pulse}
          minOpacity={0.3}
          maxScale={1.3}
          style={styles.beatIndicator}>
          <View style={styles.beatDot} />
        </PulseView>
      )}
    </View>
    <Touchable
      aria-label={`Palette: ${palette.name}`}
      onPress={onPressPalette}
      style={styles.paletteRow}>
      <AppText variant="row" numberOfLines={1} style={styles.paletteName}>
        {palette.name}
      </AppText>
      <PaletteStrip colors={colors} height={10} style={styles.paletteStrip} />
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  </Card>
);

export default LightPanel;
