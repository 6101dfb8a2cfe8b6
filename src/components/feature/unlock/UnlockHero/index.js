import {View} from 'react-native';
import {GRADIENTS} from '../../../../constants/theme';
import {useIosAnnouncement} from '../../../../hooks/useIosAnnouncement';
import AppText from '../../../common/AppText';
import Gradient from '../../../common/Gradient';
import SideFade from '../../../common/SideFade';
import ModeArtwork from '../../scene/ModeArtwork';
import styles from './style';

const SCRIM_LOCATIONS = [0, 0.4, 1];

/** `mode`'s artwork behind the screen's heading. Fills the spare height. */
const UnlockHero = ({mode, title, subtitle, reason}) => {
  useIosAnnouncement(title);
  return (
    <View style={styles.hero}>
      <ModeArtwork mode={mode} resolution="full" />
      <SideFade />
      <View aria-live="polite" style={styles.labels}>
        <Gradient
          colors={GRADIENTS.fadeToBackground}
          locations={SCRIM_LOCATIONS}
          style={styles.scrim}
        />
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        {subtitle && <AppText isCentered>{subtitle}</AppText>}
        {reason && (
          <AppText color="iconTint" isCentered>
            {reason}
          </AppText>
        )}
      </View>
    </View>
  );
};

export default UnlockHero;
