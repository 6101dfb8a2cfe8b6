import {useSelector} from 'react-redux';
import {useOpenLightPicker} from '../../../../hooks/useOpenLightPicker';
import {selectLights} from '../../../../stores/selectors/lights';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Message from '../../../common/Message';
import EmptyLightList from '../../lights/EmptyLightList';
import styles from './style';

const NoLightsCard = ({modeId}) => {
  const openLightPicker = useOpenLightPicker(modeId);
  const hasLights = useSelector(selectLights).length > 0;

  if (!hasLights) {
    return (
      <Card style={styles.card}>
        <EmptyLightList isCompact />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Message
        isCompact
        illustration="noLights"
        title="No lights selected"
        description="Pick the lights that should join the show.">
        <Button label="Choose lights" onPress={openLightPicker} />
      </Message>
    </Card>
  );
};

export default NoLightsCard;
