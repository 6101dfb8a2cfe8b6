import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../../constants/routes';
import {selectLights} from '../../../../stores/selectors/lights';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Message from '../../../common/Message';
import EmptyLightList from '../../lights/EmptyLightList';
import styles from './style';

const NoLightsCard = () => {
  const navigation = useNavigation();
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
        <Button
          label="Choose lights"
          onPress={() => navigation.navigate(ROUTES.lightPicker)}
        />
      </Message>
    </Card>
  );
};

export default NoLightsCard;
