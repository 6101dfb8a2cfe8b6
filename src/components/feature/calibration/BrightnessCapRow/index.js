import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {BRIGHTNESS_CAP} from '../../../../constants/limits';
import {updateLightCalibration} from '../../../../stores/slices/lightSelection';
import AppText from '../../../common/AppText';
import SliderRow from '../../../common/SliderRow';
import styles from './style';

const BRIGHTNESS_CAP_STEP = 5;

/**
 * Takes a light's fields as props, so that a change renders only its own row.
 * @param props.preview The result of `useBrightnessCapPreview`.
 */
const BrightnessCapRow = ({preview, ...light}) => {
  const dispatch = useDispatch();

  const commitCap = brightnessCap => {
    dispatch(
      updateLightCalibration({lightId: light.id, changes: {brightnessCap}}),
    );
    // A screen reader commits without a drag, so no preview has started yet.
    preview.showCap(light.id, brightnessCap);
    preview.scheduleRestore();
  };

  if (!light.supportsBrightness) {
    return (
      <View accessible style={styles.switchOnlyRow}>
        <AppText variant="row">{light.name}</AppText>
        <AppText variant="caption">
          On or off only, so it can't be dimmed
        </AppText>
      </View>
    );
  }
  return (
    <SliderRow
      label={light.name}
      range={BRIGHTNESS_CAP}
      step={BRIGHTNESS_CAP_STEP}
      value={light.brightnessCap}
      formatValue={brightnessCap => `${brightnessCap}%`}
      onChange={brightnessCap => preview.showCap(light.id, brightnessCap)}
      onCommit={commitCap}>
      {!light.reachable && (
        <AppText variant="caption" color="warning" style={styles.warning}>
          Not responding. The limit is still saved.
        </AppText>
      )}
    </SliderRow>
  );
};

export default memo(BrightnessCapRow);
