import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {useIosAnnouncement} from '../../../../hooks/useIosAnnouncement';
import {selectDetachedLights} from '../../../../stores/selectors/liveShow';
import AppText from '../../../common/AppText';
import Chip from '../../../common/Chip';
import styles from './style';

const DESCRIPTIONS = {
  poweredOff: 'It was switched off elsewhere.',
  changed: 'It was changed elsewhere.',
};

function getDetachedMessage(lights) {
  if (lights.length > 1) {
    return {
      title: `${lights.length} lights have left the show`,
      description: 'They were changed elsewhere.',
    };
  }
  const [{name, absenceReason}] = lights;
  return {
    title: `${name} has left the show`,
    description: DESCRIPTIONS[absenceReason],
  };
}

const RejoinPrompt = ({lights}) => {
  const engine = useEngine();
  const {title, description} = getDetachedMessage(lights);
  useIosAnnouncement(title);

  return (
    <View style={styles.row}>
      <View accessible role="alert" aria-live="polite" style={styles.labels}>
        <AppText variant="row" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
      <Chip
        label="Rejoin"
        isSelected
        onPress={() => lights.forEach(light => engine.rejoinLight(light.id))}
      />
    </View>
  );
};

/** Lists the detached lights, with a button that calls `engine.rejoinLight`. */
const RejoinRow = () => {
  const lights = useSelector(selectDetachedLights);
  return lights.length > 0 ? <RejoinPrompt lights={lights} /> : null;
};

export default RejoinRow;
