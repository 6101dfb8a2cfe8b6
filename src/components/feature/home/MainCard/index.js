import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {GRADIENTS} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {selectModeLights} from '../../../../stores/selectors/lights';
import {formatCount} from '../../../../utils/text';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Gradient from '../../../common/Gradient';
import LightIndicatorGroup from '../../lights/LightIndicatorGroup';
import PlaysInButton from '../../lights/PlaysInButton';
import {getLightPositions} from './lightPositions';
import styles from './style';

const SCRIM_LOCATIONS = [0.3, 0.65, 1];

/**
 * Home's main card: the lights of `mode` in its palette, with `cornerAction`
 * beside them and the buttons in `children` below.
 */
const MainCard = ({mode, title, description, cornerAction, children}) => {
  const isShortScreen = useIsShortScreen();
  const lights = useSelector(state => selectModeLights(state, mode.id));
  const unreachableCount = lights.filter(light => !light.reachable).length;

  return (
    <Card isPadded style={styles.card}>
      <View
        style={[
          styles.lights,
          isShortScreen && styles.shortLights,
          cornerAction && styles.besideAction,
        ]}>
        <LightIndicatorGroup
          positions={getLightPositions(lights.length)}
          colors={mode.palette.colors}
          motion={mode.motion}
        />
      </View>
      <Gradient
        colors={GRADIENTS.fadeToBackground}
        locations={SCRIM_LOCATIONS}
      />
      <View>
        <AppText variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText>{description}</AppText>
        {unreachableCount > 0 && (
          <AppText color="warning">
            {formatCount(unreachableCount, 'light')} not responding
          </AppText>
        )}
      </View>
      <PlaysInButton modeId={mode.id} />
      {children}
      {cornerAction && <View style={styles.cornerAction}>{cornerAction}</View>}
    </Card>
  );
};

export default MainCard;
