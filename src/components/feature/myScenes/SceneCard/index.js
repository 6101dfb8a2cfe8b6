import {View} from 'react-native';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useModeAppearance} from '../../../../hooks/useModeAppearance';
import {selectModeById} from '../../../../stores/selectors/modes';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import IconBadge from '../../../common/IconBadge';
import Touchable from '../../../common/Touchable';
import PaletteSwatches from '../../palette/PaletteSwatches';
import ModeThumbnail from '../../scene/ModeThumbnail';
import styles from './style';

/** A button with a saved scene's artwork, name, palette and date. */
const SceneCard = ({scene, dateLabel, isPlaying, ...touchableProps}) => {
  const isLargeText = useIsLargeText();
  const mode = useModeAppearance(state => selectModeById(state, scene.id));
  const caption = isPlaying ? 'Playing' : dateLabel;
  return (
    <Card style={isPlaying && styles.playing}>
      <Touchable
        aria-label={`${scene.name}, ${caption}`}
        style={styles.content}
        {...touchableProps}>
        <ModeThumbnail mode={mode} size={60} />
        <View style={styles.summary}>
          <AppText variant="row" numberOfLines={isLargeText ? undefined : 2}>
            {scene.name}
          </AppText>
          <View style={styles.metadata}>
            <PaletteSwatches colors={mode.palette.colors} />
            <AppText variant="caption" color={isPlaying ? 'accent' : 'muted'}>
              {caption}
            </AppText>
          </View>
        </View>
        {!isLargeText && (
          <IconBadge
            icon={isPlaying ? 'waveform' : 'play'}
            isHighlighted={isPlaying}
          />
        )}
      </Touchable>
    </Card>
  );
};

export default SceneCard;
