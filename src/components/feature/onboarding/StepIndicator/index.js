import {View} from 'react-native';
import styles from './style';

const STEP_COUNT = 3;

const StepIndicator = ({stepIndex}) => (
  <View
    accessible
    role="img"
    aria-label={`Step ${stepIndex + 1} of ${STEP_COUNT}`}
    style={styles.indicator}>
    {Array.from({length: STEP_COUNT}, (_value, index) => (
      <View
        key={index}
        style={[styles.dot, index === stepIndex && styles.current]}
      />
    ))}
  </View>
);

export default StepIndicator;
