import {View} from 'react-native';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import styles from './style';

const DirectionLegend = ({canReorder}) => {
  const hasSideLabels = !useIsLargeText();
  return (
    <View style={styles.legend}>
      <Icon name="arrow-left" size={14} color="muted" />
      {hasSideLabels && <AppText variant="small">Left</AppText>}
      <AppText variant="label" isCentered style={styles.instruction}>
        {canReorder ? 'Hold and drag to match your room' : 'Tick two or more'}
      </AppText>
      {hasSideLabels && <AppText variant="small">Right</AppText>}
      <Icon name="arrow-right" size={14} color="muted" />
    </View>
  );
};

export default DirectionLegend;
