import {FlatList} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectSessionLights} from '../../../../stores/selectors/liveShow';
import LiveLight from '../LiveLight';
import styles, {LIST_INSET} from './style';

const FITTING_LIGHT_COUNT = 5;
// Part of one more light is in view, which shows that the list scrolls.
const SCROLLING_LIGHT_COUNT = 5.35;

/** The session's lights in a row. Only those near the viewport are mounted. */
const LiveLightList = ({lightStates}) => {
  const lights = useSelector(selectSessionLights);
  const listWidth = useSafeAreaFrame().width - 2 * LIST_INSET;
  const isScrollable = lights.length > FITTING_LIGHT_COUNT;
  const itemWidth =
    listWidth / (isScrollable ? SCROLLING_LIGHT_COUNT : FITTING_LIGHT_COUNT);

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
