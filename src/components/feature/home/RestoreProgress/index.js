import {ActivityIndicator, View} from 'react-native';
import {COLORS} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import styles from './style';

const RestoreProgress = ({doneCount, totalCount}) => (
  <View
    accessible
    role="progressbar"
    aria-label="Putting your lights back"
    aria-valuemin={0}
    aria-valuemax={totalCount}
    aria-valuenow={doneCount}
    style={styles.row}>
    <ActivityIndicator aria-hidden color={COLORS.iconTint} />
    <AppText variant="label" style={styles.label}>
      {`Putting back… ${doneCount} of ${totalCount} done`}
    </AppText>
  </View>
);

export default RestoreProgress;
