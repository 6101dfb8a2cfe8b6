import {useDeferredValue} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {useDispatch} from 'react-redux';
import {useContentFrame} from '../../../../hooks/useContentFrame';
import {setLightOrder} from '../../../../stores/thunks/lights';
import {getLightIds} from '../../../../utils/lightFilter';
import {getShortLightNames} from '../../../../utils/lightNames';
import DirectionLegend from './DirectionLegend';
import OrderTile from './OrderTile';
import styles, {getTileSize} from './style';

/**
 * Shows `selectedLights` from left to right, in `colors`, for the user to drag
 * into order. Its height is constant, so a toggle moves no row.
 * @param props.blink The result of `useLightBlink`.
 */
const LightOrderCard = ({
  selectedLights,
  colors,
  blink,
  emptyContent,
  hasLegend,
}) => {
  // The sortable grid is slow to mount, so the first frame has no tiles.
  const lights = useDeferredValue(selectedLights, []);
  const dispatch = useDispatch();
  const scrollRef = useAnimatedRef();
  const {fontScale} = useWindowDimensions();
  const {width: frameWidth} = useContentFrame();
  const tileSize = getTileSize(lights.length, frameWidth, fontScale);
  const shortNames = getShortLightNames(lights.map(light => light.name));
  const items = lights.map((light, index) => ({
    id: light.id,
    light,
    shortName: shortNames[index],
  }));

  function moveLight(fromIndex, toIndex) {
    const lightIds = getLightIds(lights);
    const [lightId] = lightIds.splice(fromIndex, 1);
    lightIds.splice(toIndex, 0, lightId);
    dispatch(setLightOrder(lightIds));
  }

  const renderTile = ({item: {light, shortName}, index}) => (
    <OrderTile
      name={light.name}
      shortName={shortName}
      index={index}
      count={lights.length}
      color={colors[index % colors.length]}
      size={tileSize}
      isBlinking={blink.getBlinkPhase(light.id) !== null}
      onBlink={() => blink.blinkLight(light)}
      onMove={toIndex => moveLight(index, toIndex)}
    />
  );

  return (
    <View style={styles.card}>
      {lights.length === 0 ? (
        <View style={[styles.empty, {minHeight: tileSize.height}]}>
          {selectedLights.length === 0 && emptyContent}
        </View>
      ) : (
        <Animated.ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}>
          <Sortable.Grid
            data={items}
            renderItem={renderTile}
            rows={1}
            rowHeight={tileSize.height}
            scrollableRef={scrollRef}
            autoScrollDirection="horizontal"
            overDrag="horizontal"
            activeItemShadowOpacity={0}
            onDragEnd={({data}) => dispatch(setLightOrder(getLightIds(data)))}
          />
        </Animated.ScrollView>
      )}
      {hasLegend && <DirectionLegend canReorder={selectedLights.length > 1} />}
    </View>
  );
};

export default LightOrderCard;
