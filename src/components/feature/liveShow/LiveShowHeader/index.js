import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useSleepCountdown} from '../../../../hooks/useSleepCountdown';
import {selectIsSessionActive} from '../../../../stores/selectors/session';
import {selectSessionSummary} from '../../../../stores/selectors/sessionSummary';
import AppText from '../../../common/AppText';
import IconButton from '../../../common/IconButton';
import styles from './style';

// The header is fixed, so larger labels would leave no height for the content.
const MAX_LABEL_SCALE = 1.25;

const StatusLabel = () => {
  const {label} = useSelector(selectSessionSummary);
  const countdown = useSleepCountdown();
  return (
    <AppText
      variant="caption"
      color="text"
      isCentered
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={styles.status}>
      {countdown ?? label}
    </AppText>
  );
};

const LiveShowHeader = ({title, onOpenControls}) => {
  const navigation = useNavigation();
  const isSessionActive = useSelector(selectIsSessionActive);
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label="Minimise"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.labels}>
        <AppText
          variant="heading"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {title}
        </AppText>
        <StatusLabel />
      </View>
      <IconButton
        icon="tune-variant"
        label="Adjust the show"
        disabled={!isSessionActive}
        onPress={onOpenControls}
      />
    </View>
  );
};

export default LiveShowHeader;
