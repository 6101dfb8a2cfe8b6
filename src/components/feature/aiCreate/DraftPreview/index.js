import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {MOTION_DETAILS} from '../../../../constants/sceneAi';
import {SOUNDSCAPES} from '../../../../constants/soundscapes';
import {convertSceneToMode} from '../../../../stores/selectors/modes';
import {selectSceneSaveStatus} from '../../../../stores/selectors/sceneSaving';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Chip from '../../../common/Chip';
import PaletteSwatches from '../../palette/PaletteSwatches';
import ModeArtwork from '../../scene/ModeArtwork';
import styles from './style';

const TAGS_BY_SAVE_STATUS = {
  saved: {icon: 'heart', label: 'Saved'},
  awaitingPurchase: {icon: 'clock-outline', label: 'Saves once unlocked'},
};

/** A draft's artwork, name, palette, motion, sound and, if `isMoodVisible`, mood. */
const DraftPreview = ({draft, isCompact, isMoodVisible, onEdit}) => {
  const saveStatus = useSelector(state =>
    selectSceneSaveStatus(state, draft.id),
  );
  const mode = convertSceneToMode(draft);
  const motionDetails = MOTION_DETAILS[mode.motion];
  const statusTag = TAGS_BY_SAVE_STATUS[saveStatus];

  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        <Animated.View key={mode.id} entering={FadeIn} style={styles.artwork}>
          <ModeArtwork mode={mode} isWide={isCompact} />
        </Animated.View>
        <View style={styles.overlay}>
          <View style={styles.status}>
            {statusTag && <Chip isSelected {...statusTag} />}
          </View>
          <Chip icon="pencil" label="Edit" onPress={onEdit} />
        </View>
      </View>
      <View style={styles.details}>
        <View>
          <AppText variant="heading">{mode.name}</AppText>
          {isMoodVisible && (
            <AppText variant="caption">“{mode.promptText}”</AppText>
          )}
        </View>
        <View style={styles.attributes}>
          <PaletteSwatches
            colors={mode.palette.colors}
            size={isCompact ? 22 : 30}
          />
          <View style={styles.tags}>
            <Chip icon={motionDetails.icon} label={motionDetails.name} />
            {mode.isSoundEnabled && (
              <Chip
                icon="volume-high"
                label={SOUNDSCAPES[mode.soundscape].name}
              />
            )}
            {mode.beatReactive && (
              <Chip icon="waveform" label="Follows music" />
            )}
          </View>
        </View>
      </View>
    </Card>
  );
};

export default DraftPreview;
