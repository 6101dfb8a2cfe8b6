import {createSelector} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {LATENCY_MS} from '../../../../constants/limits';
import {useLatencyTest} from '../../../../hooks/useLatencyTest';
import {selectUsedLights} from '../../../../stores/selectors/lights';
import {selectCalibration} from '../../../../stores/selectors/settings';
import {updateCalibration} from '../../../../stores/slices/calibration';
import {getLightIds} from '../../../../utils/lightFilter';
import {clamp} from '../../../../utils/math';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import RowGroup from '../../../common/RowGroup';
import SliderRow from '../../../common/SliderRow';
import ChooseLightsRow from '../../form/ChooseLightsRow';
import LatencyTestStatus from '../LatencyTestStatus';
import TapPad, {TAP_PAD_LABEL} from '../TapPad';
import styles from './style';

const LATENCY_STEP_MS = 5;

// Prefers the enabled lights, since a mode's `lightIds` can be in another room.
const selectTestLightIds = createSelector([selectUsedLights], usedLights => {
  const lights = usedLights.filter(
    light => light.supportsBrightness && light.reachable,
  );
  const enabledLights = lights.filter(light => light.enabled);
  return getLightIds(enabledLights.length > 0 ? enabledLights : lights);
});

/** Sets `latencyMs`, with a slider or with the "Tap to the flash" test. */
const LatencyCard = () => {
  const dispatch = useDispatch();
  const {latencyMs} = useSelector(selectCalibration);
  const lightIds = useSelector(selectTestLightIds);
  const saveLatency = value => dispatch(updateCalibration({latencyMs: value}));
  const latencyTest = useLatencyTest({lightIds}, measuredMs =>
    saveLatency(clamp(measuredMs, LATENCY_MS.min, LATENCY_MS.max)),
  );
  const isRunning = latencyTest.status === 'running';

  const slider = (
    <SliderRow
      label="Light delay"
      range={LATENCY_MS}
      step={LATENCY_STEP_MS}
      value={latencyMs}
      formatValue={value => `${value} ms`}
      onCommit={value => {
        latencyTest.resetTest();
        saveLatency(value);
      }}
    />
  );

  if (lightIds.length === 0 && !isRunning) {
    return (
      <RowGroup>
        {slider}
        <ChooseLightsRow
          title={TAP_PAD_LABEL}
          subtitle="Choose a connected light that dims"
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      {slider}
      <AppText variant="caption" style={styles.instruction}>
        Watch a lamp and tap each time it flashes.
      </AppText>
      <TapPad isRunning={isRunning} onTap={latencyTest.handleTap} />
      <LatencyTestStatus
        latencyTest={latencyTest}
        successMessage={`Light delay set to ${latencyMs} ms`}
        maxLatencyMs={LATENCY_MS.max}
      />
    </Card>
  );
};

export default LatencyCard;
