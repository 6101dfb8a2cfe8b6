import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useOpenLightPicker} from '../../../../hooks/useOpenLightPicker';
import {usePreviewToggle} from '../../../../hooks/usePreviewToggle';
import {createProgram} from '../../../../stores/program';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {
  selectModeLightIds,
  selectModeLights,
} from '../../../../stores/selectors/lights';
import Button from '../../../common/Button';

/** Plays the memoized `mode` on its lights as a preview, which follows its changes. */
const TryButton = ({mode, disabled, style}) => {
  const openLightPicker = useOpenLightPicker(mode.id);
  const isLargeText = useIsLargeText();
  const hasLights = useSelector(
    state => selectModeLights(state, mode.id).length > 0,
  );
  const lightIds = useSelector(state => selectModeLightIds(state, mode.id));
  const microphoneStatus = useSelector(selectMicrophoneStatus);
  const preview = useMemo(
    () => ({
      type: 'scene',
      program: createProgram({...mode, lightIds}, microphoneStatus),
    }),
    [lightIds, microphoneStatus, mode],
  );
  const {isPreviewing, togglePreview} = usePreviewToggle(preview);

  const icon = isPreviewing ? 'stop' : 'play';

  return (
    <Button
      variant={isPreviewing ? 'tinted' : 'secondary'}
      icon={isLargeText ? null : icon}
      label={isPreviewing ? 'Stop' : 'Try'}
      disabled={disabled && !isPreviewing}
      onPress={hasLights || isPreviewing ? togglePreview : openLightPicker}
      style={style}
    />
  );
};

export default TryButton;
