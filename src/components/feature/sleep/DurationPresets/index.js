import {View} from 'react-native';
import {formatCount} from '../../../../utils/text';
import AppText from '../../../common/AppText';
import Touchable from '../../../common/Touchable';
import styles from './style';

const PRESET_MINUTES = [15, 30, 60, 90];

const DurationPresets = ({selectedMinutes, onSelect}) => (
  <View role="radiogroup" style={styles.presets}>
    {PRESET_MINUTES.map(minutes => (
      <Touchable
        key={minutes}
        role="radio"
        aria-label={formatCount(minutes, 'minute')}
        aria-checked={minutes === selectedMinutes}
        onPress={() => onSelect(minutes)}
        style={[styles.preset, minutes === selectedMinutes && styles.selected]}>
        <AppText variant="heading" role="none">
          {minutes}
        </AppText>
        <AppText variant="caption">min</AppText>
      </Touchable>
    ))}
  </View>
);

export default DurationPresets;
