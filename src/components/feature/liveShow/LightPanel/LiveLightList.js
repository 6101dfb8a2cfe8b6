import {FlatList} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {selectSessionLights} from '../../../../stores/selectors/liveShow';
import LiveLight from '../LiveLight';
import styles, {LIST_INSET} from './style';

const FITTING_LIGHT_COUNT = 5;
const LARGE_TEXT_FITTING_LIGHT_COUNT = 4;
// Part of one more light is in view, which shows that the list scrolls.
const PARTIAL_LIGHT_FRACTION = 0.35;

/** The session's lights in a row. Only those near the viewport are mounted. */
const LiveLightList = ({lightStates}) => {
  const lights = useSelector(selectSessionLights);
  const listWidth = useSafeAreaFrame().width - 2 * LIST_INSET;
  const fittingCount = useIsLargeText()
    ? LARGE_TEXT_FITTING_LIGHT_COUNT
    : FITTING_LIGHT_COUNT;
  const isScrollable = lights.length > fittingCount;
  const itemWidth =
    listWidth / (fittingCount + (isScrollable ? PARTIAL_LIGHT_FRACTION : 0));

  return (
    <FlatList
      horizontal
      data={lights}
      scrollEnabled={isScrollable}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={FITTING_LIGHT_COUNT + 1}
      windowSize={2}
      getItemLayout={(_lights, index) => ({
        index,
        length: itemWidth,
        offset: index * itemWidth,
      })}
      renderItem={({item: light}) => (
        <LiveLight light={light} lightStates={lightStates} width={itemWidth} />
      )}
      contentContainerStyle={styles.lights}
    />
  );
};

export default LiveLightList;
