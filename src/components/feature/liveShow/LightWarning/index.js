import {useSelector} from 'react-redux';
import {useOpenLightPicker} from '../../../../hooks/useOpenLightPicker';
import {selectLights} from '../../../../stores/selectors/lights';
import {selectSessionLights} from '../../../../stores/selectors/liveShow';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';
import {getWarningText} from './warningText';

/** A banner for unresponsive lights. If all are, it links to the Light Picker. */
const LightWarning = ({modeId}) => {
  const openLightPicker = useOpenLightPicker(modeId);
  const lights = useSelector(selectSessionLights);
  const isLightListEmpty = useSelector(selectLights).length === 0;
  const unresponsiveNames = lights
    .filter(light => light.absenceReason === 'unresponsive')
    .map(light => light.name);
  const warningText = getWarningText(unresponsiveNames, lights.length);

  if (isLightListEmpty) {
    return (
      <Banner
        title="Can't find your lights"
        description="They rejoin when they're back."
      />
    );
  }
  if (!warningText) {
    return null;
  }
  return (
    <Banner {...warningText}>
      {unresponsiveNames.length === lights.length && (
        <Chip label="Choose lights" isSelected onPress={openLightPicker} />
      )}
    </Banner>
  );
};

export default LightWarning;
