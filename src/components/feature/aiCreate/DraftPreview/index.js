import {View} from 'react-native';
import {MOTION_DETAILS} from '../../../../constants/sceneAi';
import {SOUNDSCAPES} from '../../../../constants/soundscapes';
import AppText from '../../../common/AppText';
import Chip from '../../../common/Chip';
import PaletteSwatches from '../../palette/PaletteSwatches';
import PreviewCard from '../PreviewCard';
import styles from './style';

/** The selected draft's name, palette, motion and sound. */
const DraftPreview = ({draft, isCompact}) => {
  const {colors} = draft.palette;
  const motionDetails = MOTION_DETAILS[draft.motion];
  return (
    <PreviewCard colors={colors} motion={draft.motion} hasArtwork>
      <AppText variant="heading">{draft.name}</AppText>
      <View style={styles.attributes}>
        <PaletteSwatches colors={colors} size={isCompact ? 22 : 30} />
        <View style={styles.tags}>
          <Chip icon={motionDetails.icon} label={motionDetails.name} />
          {draft.soundscape && (
            <Chip
              icon="volume-high"
              label={SOUNDSCAPES[draft.soundscape].name}
            />
          )}
          {draft.beatReactive && <Chip icon="waveform" label="Follows music" />}
        </View>
      </View>
    </PreviewCard>
  );
};

export default DraftPreview;
