import {View} from 'react-native';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useIsWideScreen} from '../../../../hooks/useIsWideScreen';
import {useModeAppearance} from '../../../../hooks/useModeAppearance';
import {selectModeById} from '../../../../stores/selectors/modes';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import IconBadge from '../../../common/IconBadge';
import IconButton from '../../../common/IconButton';
import Touchable from '../../../common/Touchable';
import PaletteSwatches from '../../palette/PaletteSwatches';
import ModeArtwork from '../../scene/ModeArtwork';
import styles from './style';

/** A button with a saved scene's artwork, name, palette and date, and a menu button. */
const SceneCard = ({
  scene,
  dateLabel,
  isPlaying,
  onOpenMenu,
  ...touchableProps
}) => {
  const isLargeText = useIsLargeText();
  const isWideScreen = useIsWideScreen();
  const mode = useModeAppearance(state => selectModeById(state, scene.id));
  const caption = isPlaying ? 'Playing' : dateLabel;
  return (
    <Card style={isPlaying && styles.playing}>
      <Touchable
        aria-label={`${scene.name}, ${caption}`}
        style={isWideScreen && styles.wideLayout}
        {...touchableProps}>
        <View style={[styles.artwork, isWideScreen && styles.wideArtwork]}>
          <ModeArtwork mode={mode} isWide />
          <View style={styles.playBadge}>
            <IconBadge
              icon={isPlaying ? 'waveform' : 'play'}
              size={44}
              isHighlighted={isPlaying}
            />
          </View>
        </View>
        <View style={[styles.summary, isWideScreen && styles.wideSummary]}>
          <AppText variant="button" numberOfLines={isLargeText ? undefined : 2}>
            {scene.name}
          </AppText>
          <View style={styles.metadata}>
            <PaletteSwatches colors={mode.palette.colors} />
            <AppText variant="caption" color={isPlaying ? 'accent' : 'muted'}>
              {caption}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={`More options for ${scene.name}`}
        variant="plain"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Card>
  );
};

export default SceneCard;
