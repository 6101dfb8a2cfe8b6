import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {PACES} from '../../../../constants/modes';
import {useEngineEvent} from '../../../../hooks/useEngineEvent';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import {isShallowEqual} from '../../../../utils/equality';
import AppText from '../../../common/AppText';
import SegmentedControl from '../../../common/SegmentedControl';
import {describePaces, PACE_LABELS} from './paceText';
import styles from './style';

const PACE_OPTIONS = PACES.map(value => ({value, label: PACE_LABELS[value]}));

function usePaceDescriptions() {
  const [descriptions, setDescriptions] = useState(describePaces);
  useEngineEvent('beat', ({minStepBeatCounts}) => {
    const nextDescriptions = describePaces(minStepBeatCounts);
    if (!isShallowEqual(descriptions, nextDescriptions)) {
      setDescriptions(nextDescriptions);
    }
  });
  return descriptions;
}

const PaceRow = ({mode}) => {
  const dispatch = useDispatch();
  const descriptions = usePaceDescriptions();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="row">Pace</AppText>
        <AppText variant="caption">{descriptions[mode.pace]}</AppText>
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

export default PaceRow;
