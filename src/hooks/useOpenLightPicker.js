import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {selectModeLightIds} from '../stores/selectors/lights';

/**
 * Returns a function that opens the Light Picker on the list that `modeId`
 * plays on: its `lightIds`, or else the enabled lights.
 */
export function useOpenLightPicker(modeId) {
  const navigation = useNavigation();
  const hasOwnLights = useSelector(
    state => selectModeLightIds(state, modeId) !== null,
  );
  return () =>
    navigation.navigate(
      ROUTES.lightPicker,
      hasOwnLights ? {modeId} : undefined,
    );
}
