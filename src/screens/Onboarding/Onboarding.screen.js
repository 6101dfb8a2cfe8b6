import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import LightIndicatorGroup from '../../components/feature/lights/LightIndicatorGroup';
import LightSelectionStep from '../../components/feature/onboarding/LightSelectionStep';
import MicrophoneIllustration from '../../components/feature/onboarding/MicrophoneIllustration';
import PermissionStep from '../../components/feature/onboarding/PermissionStep';
import {BRAND_PALETTE_COLORS} from '../../constants/palettes';
import {
  selectHomeAccessStatus,
  selectIsHomeAccessBlocked,
} from '../../stores/selectors/device';
import {
  requestHomeAccess,
  requestMicrophoneAccess,
} from '../../stores/thunks/permissions';
import {LIGHT_POSITIONS} from './Onboarding.style';

const OnboardingScreen = () => {
  const dispatch = useDispatch();
  const hasHomeAccess = useSelector(selectHomeAccessStatus) === 'granted';
  const isHomeAccessBlocked = useSelector(selectIsHomeAccessBlocked);
  const [stepIndex, setStepIndex] = useState(0);

  // HomeAccessScreen requests home access, which replaces step 0.
  useEffect(() => {
    if (isHomeAccessBlocked) {
      setStepIndex(index => Math.max(index, 1));
    }
  }, [isHomeAccessBlocked]);

  const requestAndContinue = async (permissionRequest, nextStepIndex) => {
    await dispatch(permissionRequest);
    setStepIndex(nextStepIndex);
  };

  if (stepIndex === 0 || !hasHomeAccess) {
    return (
      <PermissionStep
        key="homeAccess"
        stepIndex={0}
        illustration={
          <LightIndicatorGroup
            positions={LIGHT_POSITIONS}
            colors={BRAND_PALETTE_COLORS}
          />
        }
        title={'Your lights,\non the beat.'}
        reason="Allow home access to find your lights."
        onContinue={() => requestAndContinue(requestHomeAccess(), 1)}
      />
    );
  }
  if (stepIndex === 1) {
    return (
      <PermissionStep
        key="microphone"
        stepIndex={1}
        illustration={<MicrophoneIllustration />}
        title={'Any music,\nany speaker.'}
        reason="Allow the microphone to hear the beat. Nothing is ever recorded."
        notice="Shows use flashing lights, which can affect people with photosensitive epilepsy."
        onContinue={() => requestAndContinue(requestMicrophoneAccess(), 2)}
      />
    );
  }
  return <LightSelectionStep stepIndex={2} />;
};

export default OnboardingScreen;
