import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {COLORS} from '../../../../constants/theme';
import {useEngine} from '../../../../context/RuntimeContext';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {selectIsLightResponding} from '../../../../stores/selectors/lights';
import {
  DEFAULT_LIGHT_CALIBRATION,
  updateLightCalibration,
} from '../../../../stores/slices/lightSelection';
import {isShallowEqual} from '../../../../utils/equality';
import Banner from '../../../common/Banner';
import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import Bulb from '../../lights/Bulb';
import LightControls from './LightControls';
import styles from './style';

const getCalibration = light =>
  Object.fromEntries(
    Object.keys(DEFAULT_LIGHT_CALIBRATION).map(name => [name, light[name]]),
  );

/** Calibrates one light. Each change is saved at once. */
const LightSheet = ({light, onClose}) => {
  const dispatch = useDispatch();
  const engine = useEngine();
  const isLargeText = useIsLargeText();
  const isResponding = useSelector(state =>
    selectIsLightResponding(state, light),
  );
  const [resetCount, setResetCount] = useState(0);
  // The calibration before a reset, until the next change.
  const [undoCalibration, setUndoCalibration] = useState(null);
  const calibration = getCalibration(light);
  const isDefault = isShallowEqual(calibration, DEFAULT_LIGHT_CALIBRATION);

  const saveChanges = changes => {
    setUndoCalibration(null);
    dispatch(updateLightCalibration({lightId: light.id, changes}));
  };

  const resetCalibration = () => {
    engine.stopPreview();
    saveChanges(DEFAULT_LIGHT_CALIBRATION);
    setUndoCalibration(calibration);
    setResetCount(resetCount + 1);
  };

  const resetProps = undoCalibration
    ? {label: 'Undo', onPress: () => saveChanges(undoCalibration)}
    : {label: 'Reset', onPress: resetCalibration, disabled: isDefault};
  const bulbColor = light.supportsColor ? COLORS.primary : COLORS.warmWhite;

  return (
    <Sheet
      title={light.name}
      description={light.roomName}
      headerIcon={
        !isLargeText && <Bulb color={bulbColor} size={40} haloSize={72} />
      }
      headerAction={
        <Button variant="secondary" style={styles.reset} {...resetProps} />
      }
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}>
      {!isResponding && (
        <Banner
          title="This light isn't responding"
          description="Your changes are still saved."
        />
      )}
      {/* The key clears the outcome of a tap test on a reset. */}
      <LightControls key={resetCount} light={light} onSave={saveChanges} />
    </Sheet>
  );
};

export default LightSheet;
