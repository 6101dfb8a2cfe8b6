import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useLightBlink} from '../../../../hooks/useLightBlink';
import {useLightSelection} from '../../../../hooks/useLightSelection';
import {selectLights} from '../../../../stores/selectors/lights';
import {updateSettings} from '../../../../stores/slices/settings';
import {enableDefaultRoom} from '../../../../stores/thunks/lights';
import {formatCount} from '../../../../utils/text';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';
import LightList, {BLINK_HINT, SELECTION_HINT} from '../../lights/LightList';
import StepIndicator from '../StepIndicator';

const LightSelectionStep = ({stepIndex}) => {
  const dispatch = useDispatch();
  const lightCount = useSelector(selectLights).length;
  const selection = useLightSelection();
  const blink = useLightBlink();
  const [hasDefaultRoom, setHasDefaultRoom] = useState(false);
  const enabledCount = selection.selectedLights.length;
  const hasLights = lightCount > 0;

  useEffect(() => {
    if (hasLights) {
      dispatch(enableDefaultRoom());
      setHasDefaultRoom(true);
    }
  }, [dispatch, hasLights]);

  const header = hasLights && (
    <ScreenHeader
      title={`We found ${formatCount(lightCount, 'light')}`}
      subtitle={BLINK_HINT}
    />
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
      {/* The list orders its rooms by the selection that it mounts with. */}
      {(hasDefaultRoom || !hasLights) && (
        <LightList
          selection={selection}
          blink={blink}
          header={<AppText>{SELECTION_HINT}</AppText>}
        />
      )}
    </Screen>
  );
};

export default LightSelectionStep;
