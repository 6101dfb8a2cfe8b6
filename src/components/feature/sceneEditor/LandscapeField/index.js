import {useDeferredValue} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {LANDSCAPE_DETAILS, LANDSCAPES} from '../../../../constants/landscapes';
import {GRADIENTS} from '../../../../constants/theme';
import {useContentFrame} from '../../../../hooks/useContentFrame';
import {useIsWideScreen} from '../../../../hooks/useIsWideScreen';
import Gradient from '../../../common/Gradient';
import SideFade from '../../../common/SideFade';
import Touchable from '../../../common/Touchable';
import Landscape from '../../scene/Landscape';
import styles from './style';

const SCRIM_LOCATIONS = [0.78, 0.92, 1];
// At this ratio of height to width, the thumbnails are below the drawing's subject.
const HEIGHT_RATIO = 0.63;
const MAX_BASE_HEIGHT = 280;

/** The scene's artwork in its current colors, above a thumbnail of each landscape. */
const LandscapeField = ({control}) => {
  const {field} = useController({control, name: 'landscape'});
  // Deferred, so that seven drawings do not delay a drag on the color wheel.
  const colors = useDeferredValue(useWatch({control, name: 'colors'}));
  const isWideScreen = useIsWideScreen();
  const {width} = useContentFrame();
  const minHeight = Math.min(width * HEIGHT_RATIO, MAX_BASE_HEIGHT);

  const renderOption = landscape => (
    <Touchable
      key={landscape}
      role="radio"
      aria-label={LANDSCAPE_DETAILS[landscape].name}
      aria-checked={landscape === field.value}
      onPress={() => field.onChange(landscape)}
      style={[styles.option, landscape === field.value && styles.selected]}>
      <View aria-hidden style={styles.thumbnail}>
        <Landscape landscape={landscape} colors={colors} />
      </View>
    </Touchable>
  );

  return (
    <View style={[styles.container, {minHeight}]}>
      <View aria-hidden style={styles.artwork}>
        <Landscape
          landscape={field.value}
          colors={colors}
          isWide={isWideScreen}
        />
        <SideFade />
        <Gradient
          colors={GRADIENTS.fadeToBackground}
          locations={SCRIM_LOCATIONS}
        />
      </View>
      <View role="radiogroup" aria-label="Landscape" style={styles.options}>
        {LANDSCAPES.map(renderOption)}
      </View>
    </View>
  );
};

export default LandscapeField;
