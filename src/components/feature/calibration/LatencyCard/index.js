import {useDispatch, useSelector} from 'react-redux';
import {LATENCY_MS} from '../../../../constants/limits';
import {useLatencyTest} from '../../../../hooks/useLatencyTest';
import {selectEnabledLights} from '../../../../stores/selectors/lights';
import {selectCalibration} from '../../../../stores/selectors/settings';
import {updateCalibration} from '../../../../stores/slices/calibration';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import RowGroup from '../../../common/RowGroup';
import SliderRow from '../../../common/SliderRow';
import ChooseLightsRow from '../../form/ChooseLightsRow';
import LatencyTestStatus from '../LatencyTestStatus';
import TapPad from '../TapPad';
import styles from './style';

const TEST_LABEL = 'Tap to the flash';
const LATENCY_STEP_MS = 5;

const selectHasDimmableLight = state =>
  selectEnabledLights(state).some(
    light => light.supportsBrightness && light.reachable,
  );

/** Sets `latencyMs`, with a slider or with the "Tap to the flash" test. */
const LatencyCard = () => {
  const dispatch = useDispatch();
  const {latencyMs} = useSelector(selectCalibration);
  const hasDimmableLight = useSelector(selectHasDimmableLight);
  const saveLatency = value => dispatch(updateCalibration({latencyMs: value}));
  const {status, tapCount, startTest, recordTap, resetTest} =
    useLatencyTest(saveLatency);
  const isRunning = status === 'running';

  const slider = (
    <SliderRow
      label="Light delay"
      range={LATENCY_MS}
      step={LATENCY_STEP_MS}
      value={latencyMs}
      formatValue={value => `${value} ms`}
      onCommit={value => {
        resetTest();
        saveLatency(value);
      }}
    />
  );

  if (!hasDimmableLight && !isRunning) {
    return (
      <RowGroup>
        {slider}
        <ChooseLightsRow
          title={TEST_LABEL}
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
      <TapPad
        label={TEST_LABEL}
        isRunning={isRunning}
        onTap={isRunning ? recordTap : startTest}
      />
      <LatencyTestStatus
        status={status}
        tapCount={tapCount}
        latencyMs={latencyMs}
        onCancel={resetTest}
      />
    </Card>
  );
};

export default LatencyCard;
