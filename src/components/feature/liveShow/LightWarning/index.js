import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../../constants/routes';
import {selectSessionLights} from '../../../../stores/selectors/liveShow';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';
import {getWarningText} from './warningText';

/** A banner for unresponsive lights. If all are, it links to the Light Picker. */
const LightWarning = () => {
  const navigation = useNavigation();
  const lights = useSelector(selectSessionLights);
  const unresponsiveNames = lights
    .filter(light => light.absenceReason === 'unresponsive')
    .map(light => light.name);
  const warningText = getWarningText(unresponsiveNames, lights.length);

  if (!warningText) {
    return null;
  }
  return (
    <Banner {...warningText}>
      {unresponsiveNames.length === lights.length && (
        <Chip
          label="Choose lights"
          isSelected
          onPress={() => navigation.navigate(ROUTES.lightPicker)}
        />
      )}
    </Banner>
  );
};

export default LightWarning;
