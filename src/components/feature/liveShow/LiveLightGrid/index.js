import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../../constants/routes';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {selectSessionLights} from '../../../../stores/selectors/liveShow';
import {getShortLightNames} from '../../../../utils/lightNames';
import Touchable from '../../../common/Touchable';
import LiveLight, {OverflowCount} from '../LiveLight';
import styles from './style';

const MAX_COLUMN_COUNT = 6;
const MAX_CELL_COUNT = 12;
// Under 100, so that rounding never wraps a row early.
const ROW_WIDTH_PERCENT = 99;
const BULB_SIZES = {regular: 54, short: 42};

/** The session's lights in one or two rows. A press opens the Light Picker. */
const LiveLightGrid = ({modeId, lightStates}) => {
  const navigation = useNavigation();
  const lights = useSelector(selectSessionLights);
  const size = useIsShortScreen() ? BULB_SIZES.short : BULB_SIZES.regular;

  const shortNames = getShortLightNames(lights.map(light => light.name));
  const cellCount = Math.min(lights.length, MAX_CELL_COUNT);
  const hasOverflow = lights.length > MAX_CELL_COUNT;
  const visibleLights = hasOverflow ? lights.slice(0, cellCount - 1) : lights;
  const rowCount = Math.ceil(cellCount / MAX_COLUMN_COUNT);
  const width = `${ROW_WIDTH_PERCENT / Math.ceil(cellCount / rowCount)}%`;

  return (
    <Touchable
      aria-label="Lights in this show"
      onPress={() => navigation.navigate(ROUTES.lightPicker, {modeId})}
      style={styles.grid}>
      {visibleLights.map((light, index) => (
        <View key={light.id} style={{width}}>
          <LiveLight
            light={light}
            shortName={shortNames[index]}
            lightStates={lightStates}
            size={size}
          />
        </View>
      ))}
      {hasOverflow && (
        <View style={{width}}>
          <OverflowCount
            count={lights.length - visibleLights.length}
            size={size}
          />
        </View>
      )}
    </Touchable>
  );
};

export default LiveLightGrid;
