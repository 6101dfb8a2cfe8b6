import {useFocusEffect} from '@react-navigation/native';
import dayjs from 'dayjs';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsAppActive} from '../stores/selectors/device';

const getStartOfToday = () => dayjs().startOf('day').valueOf();

/** Returns local midnight in epoch milliseconds, refreshed on return to the screen or the app. */
export function useStartOfToday() {
  const [todayMs, setTodayMs] = useState(getStartOfToday);
  const isAppActive = useSelector(selectIsAppActive);

  useFocusEffect(
    useCallback(() => {
      if (isAppActive) {
        setTodayMs(getStartOfToday());
      }
    }, [isAppActive]),
  );

  return todayMs;
}
