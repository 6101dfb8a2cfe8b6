import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectSettings} from '../../../../stores/selectors/settings';
import {updateSettings} from '../../../../stores/slices/settings';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import SegmentedControl from '../../../common/SegmentedControl';
import styles from './style';

const END_OPTIONS = [
  {value: false, label: 'Off', icon: 'power'},
  {value: true, label: 'Night light', icon: 'weather-night'},
];

const listLockOptions = ({restoreOnExit}) => [
  {value: false, label: restoreOnExit ? 'Put lights back' : 'Leave lights on'},
  {value: true, label: 'End early'},
];

function describeLock({endsEarlyOnLeave, endsWithNightLight, restoreOnExit}) {
  if (endsEarlyOnLeave) {
    return endsWithNightLight
      ? 'Locking skips to the night light'
      : 'Locking turns your lights off';
  }
  return restoreOnExit
    ? 'Locking puts your lights back, even if they were bright'
    : 'Locking leaves your lights on';
}

const OptionGroup = controlProps => (
  <View style={styles.group}>
    <AppText variant="row">{controlProps.label}</AppText>
    <SegmentedControl {...controlProps} />
  </View>
);

/** Edits `endsWithNightLight` and `endsEarlyOnLeave`, also for a running timer. */
const SleepOptions = () => {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const saveChanges = changes => dispatch(updateSettings(changes));

  return (
    <>
      <OptionGroup
        label="End with"
        options={END_OPTIONS}
        value={settings.endsWithNightLight}
        onChange={endsWithNightLight => saveChanges({endsWithNightLight})}
      />
      <OptionGroup
        label="If I lock my phone"
        options={listLockOptions(settings)}
        value={settings.endsEarlyOnLeave}
        onChange={endsEarlyOnLeave => saveChanges({endsEarlyOnLeave})}
      />
      <View accessible aria-live="polite" style={styles.warning}>
        <Icon name="cellphone-lock" color="warning" size={26} />
        <View style={styles.labels}>
          <AppText variant="row">{describeLock(settings)}</AppText>
          <AppText variant="caption" color="secondary">
            Leave Emberbeat open. Your screen goes dark by itself.
          </AppText>
        </View>
      </View>
    </>
  );
};

export default SleepOptions;
