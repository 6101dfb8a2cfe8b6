import {useDispatch, useSelector} from 'react-redux';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionHeader from '../../components/common/SectionHeader';
import SwitchRow from '../../components/common/SwitchRow';
import PurchaseStatusCard from '../../components/feature/unlock/PurchaseStatusCard';
import {ROUTES} from '../../constants/routes';
import {
  selectEnabledLightCount,
  selectLights,
} from '../../stores/selectors/lights';
import {selectBeatMode} from '../../stores/selectors/modes';
import {
  selectCalibration,
  selectReduceFlashing,
  selectSettings,
} from '../../stores/selectors/settings';
import {updateSettings} from '../../stores/slices/settings';

const SettingsScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const lightCount = useSelector(selectLights).length;
  const enabledLightCount = useSelector(selectEnabledLightCount);
  const beatMode = useSelector(selectBeatMode);
  const {latencyMs} = useSelector(selectCalibration);
  const {restoreOnExit} = useSelector(selectSettings);
  const reduceFlashing = useSelector(selectReduceFlashing);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <PurchaseStatusCard />
      <SectionHeader title="Your room" />
      <RowGroup>
        <ListRow
          icon="lightbulb-group"
          title="Lights"
          subtitle={`${enabledLightCount} of ${lightCount} selected`}
          onPress={() => navigation.navigate(ROUTES.lightPicker)}
        />
        <ListRow
          icon="palette"
          title="Palettes"
          subtitle={beatMode.palette.name}
          onPress={() => navigation.navigate(ROUTES.palettes)}
        />
        <ListRow
          icon="tune-variant"
          title="Calibration"
          subtitle={`${latencyMs} ms light delay`}
          onPress={() => navigation.navigate(ROUTES.calibration)}
        />
      </RowGroup>
      <SectionHeader title="Shows" />
      <RowGroup>
        <SwitchRow
          icon="backup-restore"
          title="Restore lights on exit"
          subtitle="Put lights back as they were"
          isOn={restoreOnExit}
          onChange={isOn => dispatch(updateSettings({restoreOnExit: isOn}))}
        />
        <SwitchRow
          icon="flash-off"
          title="Reduce flashing"
          subtitle="Softer, with no sudden flashes"
          isOn={reduceFlashing}
          onChange={isOn => dispatch(updateSettings({reduceFlashing: isOn}))}
        />
        <ListRow
          icon="gesture-tap-button"
          title="Shortcuts"
          subtitle="Start a mode from the lock screen"
          onPress={() => navigation.navigate(ROUTES.shortcuts)}
        />
        <ListRow
          icon="information-outline"
          title="About"
          subtitle="Privacy and licences"
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </RowGroup>
    </Screen>
  );
};

export default SettingsScreen;
