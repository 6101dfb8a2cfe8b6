import {useSelector} from 'react-redux';
import {TRIAL_DURATION_MS} from '../../../../constants/billing';
import {useOpenLightPicker} from '../../../../hooks/useOpenLightPicker';
import {selectModeLights} from '../../../../stores/selectors/lights';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import PreviewWarning from '../../scene/PreviewWarning';
import TrialCountdown from '../TrialCountdown';

const DURATION_LABEL = `${TRIAL_DURATION_MS / 1000} seconds`;

/** Starts and stops the trial of `mode`, which it names unless `hasSceneHeading`. */
const TrialControl = ({mode, hasSceneHeading, isActive, onToggle}) => {
  const openLightPicker = useOpenLightPicker(mode.id);
  const hasLights = useSelector(
    state => selectModeLights(state, mode.id).length > 0,
  );

  if (isActive) {
    return (
      <>
        <Button
          variant="tinted"
          icon="stop"
          label="Stop"
          background={<TrialCountdown />}
          onPress={onToggle}
        />
        <PreviewWarning />
      </>
    );
  }
  if (!hasLights) {
    return (
      <>
        <Button
          variant="tinted"
          icon="lightbulb-outline"
          label="Choose lights to try it"
          onPress={openLightPicker}
        />
        <AppText variant="caption" isCentered>
          No lights are selected yet.
        </AppText>
      </>
    );
  }
  return (
    <Button
      variant="tinted"
      icon="play"
      label={`Try ${hasSceneHeading ? 'on my lights' : mode.name} for ${DURATION_LABEL}`}
      onPress={onToggle}
    />
  );
};

export default TrialControl;
