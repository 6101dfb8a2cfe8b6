import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Chip from '../../../common/Chip';
import PreviewCard from '../PreviewCard';
import styles from './style';

const PendingPreview = ({onCancel}) => (
  <PreviewCard motion="pulse">
    <View style={styles.status}>
      <View aria-live="polite" style={styles.statusText}>
        <AppText variant="row">Mixing your colours…</AppText>
        <AppText variant="caption">This takes a few seconds.</AppText>
      </View>
      <Chip label="Cancel" onPress={onCancel} />
    </View>
  </PreviewCard>
);

export default PendingPreview;
