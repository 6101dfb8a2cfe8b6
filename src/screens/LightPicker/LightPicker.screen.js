import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import LightList from '../../components/feature/lights/LightList';
import {useStartMode} from '../../hooks/useStartMode';
import {
  selectEnabledLightCount,
  selectLights,
} from '../../stores/selectors/lights';
import {selectModeById} from '../../stores/selectors/modes';
import {formatCount} from '../../utils/text';

/** `route.params.modeId`, if given, is a mode that waits for lights to start. */
const LightPickerScreen = ({navigation, route}) => {
  const startMode = useStartMode();
  const hasLights = useSelector(selectLights).length > 0;
  const enabledCount = useSelector(selectEnabledLightCount);
  const pendingMode = useSelector(
    state =>
      route.params?.shouldStart && selectModeById(state, route.params.modeId),
  );

  const startPendingMode = () => {
    navigation.goBack();
    startMode(pendingMode.id);
  };

  const footer = pendingMode ? (
    <Button
      icon="play"
      label={`Start ${pendingMode.name}`}
      disabled={enabledCount === 0}
      onPress={startPendingMode}
    />
  ) : (
    <Button
      label={
        enabledCount > 0 ? `Use ${formatCount(enabledCount, 'light')}` : 'Done'
      }
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Lights" hasBackButton />}
      footer={hasLights && footer}
      isScrollable={false}>
      <LightList />
    </Screen>
  );
};

export default LightPickerScreen;
