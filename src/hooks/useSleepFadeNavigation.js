import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectIsSleepFading} from '../stores/selectors/sleepTimer';
import {openLiveShow} from '../utils/navigation';

/** Opens a minimized Live Show when the sleep fade starts, so that the screen turns black. */
export function useSleepFadeNavigation() {
  const navigation = useNavigation();
  const isSleepFading = useSelector(selectIsSleepFading);

  useEffect(() => {
    if (isSleepFading) {
      openLiveShow(navigation);
    }
  }, [isSleepFading, navigation]);
}
