import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  DEFAULT_FADE_MS,
  EXTRA_DELAY_MS,
} from '../../../../constants/lightCalibration';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useLatencyTest} from '../../../../hooks/useLatencyTest';
import {selectCalibration} from '../../../../stores/selectors/settings';
import {clamp} from '../../../../utils/math';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import RowGroup from '../../../common/RowGroup';
import SliderRow from '../../../common/SliderRow';
import SwitchRow from '../../../common/SwitchRow';
import LatencyTestStatus from '../LatencyTestStatus';
import TapPad from '../TapPad';
import styles from './style';

const EXTRA_DELAY_STEP_MS = 5;

/** Sets a light's `extraDelayMs` and `hasFade`, through `onSave(changes)`. */
const LightTimingCard = ({light, onSave}) => {
  const {latencyMs} = useSelector(selectCalibration);
  const {min, max} = EXTRA_DELAY_MS;
  const isLargeText = useIsLargeText();
  const isFading = light.fadeMs >= DEFAULT_FADE_MS;
  const latencyTest = useLatencyTest(
    {lightId: light.id, lightIds: [light.id], calibration: {extraDelayMs: 0}},
    measuredMs =>
      onSave({extraDelayMs: clamp(measuredMs - latencyMs, min, max)}),
  );

  return (
    <RowGroup isInset>
      <View>
        <SliderRow
          label="Extra delay"
          range={EXTRA_DELAY_MS}
          step={EXTRA_DELAY_STEP_MS}
          value={light.extraDelayMs}
          formatValue={value => (value > 0 ? `+${value} ms` : 'None')}
          onCommit={extraDelayMs => {
            latencyTest.resetTest();
            onSave({extraDelayMs});
          }}
        />
        {latencyTest.status === 'idle' ? (
          <View style={styles.prompt}>
            <AppText
              variant="caption"
              style={[styles.instruction, isLargeText && styles.fullWidth]}>
              Lagging behind the others? Tap each time it flashes.
            </AppText>
            <Button
              variant="secondary"
              icon="gesture-tap"
              label="Tap test"
              onPress={latencyTest.handleTap}
              style={styles.button}
            />
          </View>
        ) : (
          <>
            <TapPad
              isWide
              isRunning={latencyTest.status === 'running'}
              onTap={latencyTest.handleTap}
            />
            <LatencyTestStatus
              latencyTest={latencyTest}
              successMessage={
                light.extraDelayMs > 0
                  ? `Extra delay set to ${light.extraDelayMs} ms`
                  : 'This light needs no extra delay'
              }
              maxLatencyMs={latencyMs + max}
            />
          </>
        )}
      </View>
      <SwitchRow
        title="This light fades"
        subtitle={
          isFading ? 'It takes a moment to change' : 'No, it changes instantly'
        }
        isOn={isFading}
        onChange={hasFade => onSave({hasFade})}
      />
    </RowGroup>
  );
};

export default LightTimingCard;
