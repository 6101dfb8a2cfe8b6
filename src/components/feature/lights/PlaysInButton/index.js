import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../../constants/routes';
import {MAX_CONTROL_TEXT_SCALE} from '../../../../constants/theme';
import {selectModeLights} from '../../../../stores/selectors/lights';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import {describeLocation} from './location';
import styles from './style';

/** Shows the rooms of the mode's lights, and opens its Light Picker. */
const PlaysInButton = ({modeId}) => {
  const navigation = useNavigation();
  const location = useSelector(state =>
    describeLocation(selectModeLights(state, modeId)),
  );

  return (
    <Touchable
      aria-label={`Plays in: ${location}`}
      accessibilityHint="Choose its lights"
      onPress={() => navigation.navigate(ROUTES.lightPicker, {modeId})}
      style={styles.button}>
      <Icon name="sofa" size={18} />
      <AppText
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.label}>
        Plays in:{' '}
        <AppText variant="row" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
          {location}
        </AppText>
      </AppText>
      <Icon name="chevron-down" size={18} color="muted" />
    </Touchable>
  );
};

export default PlaysInButton;
