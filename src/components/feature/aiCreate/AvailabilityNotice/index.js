import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../../navigator/config/routes';
import {selectIsOnline} from '../../../../stores/selectors/device';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';

const NOTICES_BY_STATUS = {
  unsupported: {
    icon: 'cellphone-off',
    title: 'AI Create is unavailable',
    description:
      "This phone doesn't have the built-in AI it needs. The ready-made scenes still work.",
  },
  // Only iOS reports this status.
  disabled: {
    icon: 'toggle-switch-off-outline',
    title: 'Apple Intelligence is switched off',
    description:
      'AI Create is unavailable until you turn it on in the Settings app.',
  },
  downloadable: {
    variant: 'info',
    icon: 'tray-arrow-down',
    title: 'One download to go',
    description: 'Your phone needs to download its AI before it makes scenes.',
  },
  downloading: {
    variant: 'info',
    icon: 'progress-download',
    title: "Downloading your phone's AI",
    description:
      'This can take a few minutes. Generate turns on when it finishes.',
  },
  downloadFailed: {
    title: "The download didn't finish",
    description: 'Check your connection and that your phone has free space.',
  },
  checkFailed: {
    title: 'AI Create is unavailable right now',
    description: "Your phone's AI didn't answer.",
  },
};

/** Says why the model cannot be used. The props are the result of `useAiAvailability`. */
const AvailabilityNotice = ({status, refreshStatus, downloadModel}) => {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  const notice = NOTICES_BY_STATUS[status];
  if (!notice) {
    return null;
  }
  const openScenes = () =>
    navigation.popTo(ROUTES.tabs, {screen: ROUTES.scenes});
  const downloadAction = {disabled: !isOnline, onPress: downloadModel};
  const actionsByStatus = {
    unsupported: {label: 'Browse scenes', onPress: openScenes},
    downloadable: {label: 'Download', ...downloadAction},
    downloadFailed: {label: 'Download again', ...downloadAction},
    checkFailed: {label: 'Check again', onPress: refreshStatus},
  };
  const action = actionsByStatus[status];
  return (
    <Banner {...notice}>{action && <Chip isSelected {...action} />}</Banner>
  );
};

export default AvailabilityNotice;
