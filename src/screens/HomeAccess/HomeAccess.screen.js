import {useMutation} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import MessageScreen from '../../components/common/MessageScreen';
import {HOME_PLATFORM_TEXT} from '../../constants/homePlatform';
import {selectHomeAccessStatus} from '../../stores/selectors/device';
import {refreshHome} from '../../stores/slices/device';
import {
  openHomeAccessSettings,
  requestHomeAccess,
} from '../../stores/thunks/permissions';
import SettingsPath from './SettingsPath';

const CONTENT_BY_STATUS = {
  denied: {
    illustration: 'noAccess',
    title: "We can't see your lights",
    description: HOME_PLATFORM_TEXT.deniedDescription,
    details: HOME_PLATFORM_TEXT.settingsPath && (
      <SettingsPath labels={HOME_PLATFORM_TEXT.settingsPath} />
    ),
    buttonLabel: HOME_PLATFORM_TEXT.deniedButtonLabel,
    createAction: openHomeAccessSettings,
  },
  undetermined: {
    illustration: 'noAccess',
    title: "We can't see your lights",
    description:
      'Allow home access again. We only use it to find and control your lights.',
    buttonLabel: 'Continue',
    createAction: requestHomeAccess,
  },
  unavailable: {
    illustration: 'error',
    title: `${HOME_PLATFORM_TEXT.appName} isn't available`,
    description: HOME_PLATFORM_TEXT.unavailableDescription,
    buttonLabel: 'Try again',
    createAction: refreshHome,
  },
};

const HomeAccessScreen = () => {
  const dispatch = useDispatch();
  const status = useSelector(selectHomeAccessStatus);
  const {buttonLabel, createAction, ...message} =
    CONTENT_BY_STATUS[status] ?? CONTENT_BY_STATUS.denied;
  const request = useMutation({
    mutationKey: ['requestHomeAccess'],
    mutationFn: () => dispatch(createAction()),
  });

  return (
    <MessageScreen {...message}>
      <Button
        label={buttonLabel}
        isBusy={request.isPending}
        onPress={() => request.mutate()}
      />
    </MessageScreen>
  );
};

export default HomeAccessScreen;
