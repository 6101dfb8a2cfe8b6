import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {openLiveShow} from '../constants/routes';
import {selectSessionStatus} from '../stores/selectors/session';

/** Opens a minimized Live Show when the sleep fade starts, so that the screen turns black. */
export function useSleepFadeNavigation() {
  const navigation = useNavigation();
  const isSleepFading = useSelector(
    state => selectSessionStatus(state).isSleepFading,
  );

  useEffect(() => {
    if (isSleepFading) {
      openLiveShow(navigation);
    }
  }, [isSleepFading, navigation]);
}
