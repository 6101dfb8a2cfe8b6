import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {MOTION_DETAILS} from '../../../../constants/sceneAi';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import AppText from '../../../common/AppText';
import OptionTiles from '../OptionTiles';
import styles from './style';

const OPTIONS = Object.entries(MOTION_DETAILS).map(([value, details]) => ({
  ...details,
  value,
}));
const LARGE_TEXT_COLUMN_COUNT = 3;

const MotionField = ({control}) => {
  const {field} = useController({control, name: 'motion'});
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <AppText variant="row">Motion</AppText>
      <OptionTiles
        label="Motion"
        options={OPTIONS}
        columnCount={isLargeText ? LARGE_TEXT_COLUMN_COUNT : OPTIONS.length}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
};

export default MotionField;
