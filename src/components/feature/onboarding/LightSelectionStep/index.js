import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectEnabledLightCount,
  selectLights,
} from '../../../../stores/selectors/lights';
import {updateSettings} from '../../../../stores/slices/settings';
import {enableDefaultRoom} from '../../../../stores/thunks/lights';
import {formatCount} from '../../../../utils/text';
import Button from '../../../common/Button';
import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';
import LightList from '../../lights/LightList';
import StepIndicator from '../StepIndicator';

const LightSelectionStep = ({stepIndex}) => {
  const dispatch = useDispatch();
  const lightCount = useSelector(selectLights).length;
  const enabledCount = useSelector(selectEnabledLightCount);
  const hasLights = lightCount > 0;

  useEffect(() => {
    if (hasLights) {
      dispatch(enableDefaultRoom());
    }
  }, [dispatch, hasLights]);

  const header = hasLights && (
    <ScreenHeader title={`We found ${formatCount(lightCount, 'light')}`} />
  );
  const footer = (
    <>
      <StepIndicator stepIndex={stepIndex} />
      <Button
        variant={enabledCount > 0 ? 'primary' : 'secondary'}
        label={
          enabledCount > 0
            ? `Use ${formatCount(enabledCount, 'light')}`
            : 'Choose lights later'
        }
        onPress={() => dispatch(updateSettings({hasCompletedOnboarding: true}))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <LightList />
    </Screen>
  );
};

export default LightSelectionStep;
