import {useSelector} from 'react-redux';
import {useHasElapsed} from '../../../../hooks/useHasElapsed';
import {selectIsOnline} from '../../../../stores/selectors/device';
import Banner from '../../../common/Banner';
import Card from '../../../common/Card';
import Chip from '../../../common/Chip';
import ListRow from '../../../common/ListRow';
import UnsupportedCard from '../UnsupportedCard';

// A faster check shows no notice, which would only flicker.
const SLOW_CHECK_MS = 500;

const NOTICES_BY_STATUS = {
  checking: {
    variant: 'info',
    icon: 'timer-sand',
    title: "Checking your phone's AI…",
    description: 'Generate turns on as soon as it answers.',
  },
  // Only iOS reports this status.
  disabled: {
    icon: 'toggle-switch-off-outline',
    title: 'Apple Intelligence is off',
    description:
      'To use AI Create, turn it on in the Settings app, under Apple Intelligence & Siri.',
  },
  downloadable: {
    variant: 'info',
    icon: 'tray-arrow-down',
    title: 'One download to go',
    description:
      'Your phone needs to download its AI before it can make scenes.',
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

/**
 * Shows why Generate is disabled, with a row that calls `onBuild`. The other
 * props are the result of `useAiAvailability`.
 */
const AvailabilityNotice = ({
  status,
  refreshStatus,
  downloadModel,
  onBuild,
}) => {
  const isOnline = useSelector(selectIsOnline);
  const isCheckSlow = useHasElapsed(SLOW_CHECK_MS);
  if (status === 'unsupported') {
    return <UnsupportedCard onBuild={onBuild} />;
  }

  const downloadAction = {disabled: !isOnline, onPress: downloadModel};
  const actionsByStatus = {
    downloadable: {label: 'Download', ...downloadAction},
    downloadFailed: {label: 'Download again', ...downloadAction},
    checkFailed: {label: 'Check again', onPress: refreshStatus},
  };
  const notice =
    (status !== 'checking' || isCheckSlow) && NOTICES_BY_STATUS[status];
  const action = actionsByStatus[status];
  return (
    <>
      {!isOnline && (
        <Banner
          icon="wifi-off"
          title="You're offline"
          description="Reconnect to create a new scene."
        />
      )}
      {notice && (
        <Banner {...notice}>{action && <Chip isSelected {...action} />}</Banner>
      )}
      {(notice || !isOnline) && (
        <Card>
          <ListRow
            icon="palette"
            title="Build it yourself"
            subtitle="Pick colours and motion"
            aria-label="Build it yourself"
            onPress={onBuild}
          />
        </Card>
      )}
    </>
  );
};

export default AvailabilityNotice;
