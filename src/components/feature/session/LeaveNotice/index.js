import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectSettings} from '../../../../stores/selectors/settings';
import {updateSettings} from '../../../../stores/slices/settings';
import AppText from '../../../common/AppText';
import Chip from '../../../common/Chip';
import styles from './style';

/** A one-time notice that leaving the app stops the session. */
const LeaveNotice = () => {
  const dispatch = useDispatch();
  const {hasSeenLeaveNotice} = useSelector(selectSettings);
  const [isVisible, setIsVisible] = useState(!hasSeenLeaveNotice);

  useEffect(() => {
    dispatch(updateSettings({hasSeenLeaveNotice: true}));
  }, [dispatch]);

  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <AppText color="text" style={styles.message}>
        Leaving the app or locking your phone stops the show.
      </AppText>
      <Chip label="Got it" isSelected onPress={() => setIsVisible(false)} />
    </View>
  );
};

export default LeaveNotice;
