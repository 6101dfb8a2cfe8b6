import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {PACES} from '../../../../constants/modes';
import {selectReduceFlashing} from '../../../../stores/selectors/settings';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import AppText from '../../../common/AppText';
import RowGroup from '../../../common/RowGroup';
import SegmentedControl from '../../../common/SegmentedControl';
import BrightnessRow from '../../session/BrightnessRow';
import SensitivityRow from '../../session/SensitivityRow';
import styles from './style';

const PACE_TEXT = {
  half: {label: 'Half', description: 'One change every two beats'},
  normal: {label: 'Normal', description: 'One change on every beat'},
  double: {label: 'Double', description: 'Up to two changes a beat'},
};
const PACE_OPTIONS = PACES.map(value => ({
  value,
  label: PACE_TEXT[value].label,
}));

const PaceRow = ({mode}) => {
  const dispatch = useDispatch();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="row">Pace</AppText>
        <AppText variant="caption">{PACE_TEXT[mode.pace].description}</AppText>
      </View>
      <SegmentedControl
        label="Pace"
        options={PACE_OPTIONS}
        value={mode.pace}
        onChange={pace =>
          dispatch(updateModeSettings({modeId: mode.id, changes: {pace}}))
        }
      />
    </View>
  );
};

/** Beat Sync's brightness, sensitivity and pace. */
const BeatControls = ({mode}) => {
  const reduceFlashing = useSelector(selectReduceFlashing);
  return (
    <RowGroup isInset>
      <BrightnessRow modeId={mode.id} />
      <SensitivityRow />
      {!reduceFlashing && <PaceRow mode={mode} />}
    </RowGroup>
  );
};

export default BeatControls;
