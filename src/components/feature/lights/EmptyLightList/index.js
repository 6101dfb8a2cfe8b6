import {Platform} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {HOME_PLATFORM_TEXT} from '../../../../constants/homePlatform';
import {selectLightListStatus} from '../../../../stores/selectors/lights';
import {refreshHome} from '../../../../stores/slices/device';
import {openHomeAccessSettings} from '../../../../stores/thunks/permissions';
import Button from '../../../common/Button';
import Message from '../../../common/Message';

const MESSAGES_BY_STATUS = {
  loading: {
    illustration: 'noLights',
    isLoading: true,
    title: 'Finding your lights',
    description: 'This usually takes a few seconds.',
  },
  loaded: {
    illustration: 'noLights',
    title: 'No lights in your home yet',
    description: `Add your lights in the ${HOME_PLATFORM_TEXT.appName} app and they'll appear here.`,
  },
  failed: {
    illustration: 'error',
    title: "Couldn't load your lights",
    description: "Check that you're connected to your home's Wi-Fi.",
  },
};

/** Explains why the home's light list is empty. */
const EmptyLightList = ({isCompact}) => {
  const dispatch = useDispatch();
  const status = useSelector(selectLightListStatus);
  // Google can report a revoked consent as granted, with a home that never loads.
  const canReconnect = Platform.OS === 'android' && status !== 'loading';
  return (
    <Message {...MESSAGES_BY_STATUS[status]} isCompact={isCompact}>
      {status !== 'loading' && (
        <Button
          label="Look again"
          icon="refresh"
          onPress={() => dispatch(refreshHome())}
        />
      )}
      {canReconnect && (
        <Button
          variant="link"
          label={HOME_PLATFORM_TEXT.deniedButtonLabel}
          onPress={() => dispatch(openHomeAccessSettings())}
        />
      )}
    </Message>
  );
};

export default EmptyLightList;
