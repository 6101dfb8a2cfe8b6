import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Touchable from '../../../common/Touchable';
import {getScreenColor, TEST_COLORS} from './colorMatching';
import styles from './style';

/** Chooses one of TEST_COLORS. `value` is null while the lights show none. */
const TestColorPicker = ({value, onChange}) => (
  <View style={styles.picker}>
    <AppText variant="row">Test colour</AppText>
    <View role="radiogroup" aria-label="Test colour" style={styles.swatches}>
      {TEST_COLORS.map(testColor => (
        <Touchable
          key={testColor.name}
          role="radio"
          aria-label={testColor.name}
          aria-checked={testColor === value}
          onPress={() => onChange(testColor)}
          style={[styles.swatchRing, testColor === value && styles.selected]}>
          <View
            style={[
              styles.swatch,
              {backgroundColor: getScreenColor(testColor)},
            ]}
          />
        </Touchable>
      ))}
    </View>
  </View>
);

export default TestColorPicker;
