import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {BEAT_PATTERNS} from '../../../../constants/modes';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import Chip from '../../../common/Chip';
import styles from './style';

const PATTERN_LABELS = {
  auto: 'Auto',
  pulse: 'Pulse',
  chase: 'Chase',
  alternate: 'Alternate',
};

const PatternPicker = ({mode}) => {
  const dispatch = useDispatch();
  return (
    <View role="radiogroup" aria-label="Pattern" style={styles.patterns}>
      {BEAT_PATTERNS.map(pattern => (
        <Chip
          key={pattern}
          role="radio"
          label={PATTERN_LABELS[pattern]}
          aria-checked={pattern === mode.pattern}
          isSelected={pattern === mode.pattern}
          onPress={() =>
            dispatch(updateModeSettings({modeId: mode.id, changes: {pattern}}))
          }
        />
      ))}
    </View>
  );
};

export default PatternPicker;
