import {AccessibilityInfo} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Sortable, {useItemContext} from 'react-native-sortables';
import {MAX_CONTROL_TEXT_SCALE} from '../../../../constants/theme';
import {reportActivity} from '../../../../utils/userActivity';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Bulb from '../Bulb';
import styles, {BULB_SIZE, CORD_LENGTH} from './style';

const MOVE_ACTIONS = [
  {name: 'moveLeft', label: 'Move left', offset: -1},
  {name: 'moveRight', label: 'Move right', offset: 1},
];

/** One draggable light. A tap calls `onBlink`, and a screen reader `onMove(toIndex)`. */
const OrderTile = ({
  name,
  shortName,
  index,
  count,
  color,
  size,
  isBlinking,
  onBlink,
  onMove,
}) => {
  const {activationAnimationProgress} = useItemContext();
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: isBlinking ? 1 : activationAnimationProgress.get(),
  }));
  const getLabel = tileIndex =>
    `${name}, ${tileIndex + 1} of ${count} from the left`;
  const moveActions = MOVE_ACTIONS.filter(
    ({offset}) => index + offset >= 0 && index + offset < count,
  );

  function handleAction({nativeEvent: {actionName}}) {
    reportActivity();
    const move = moveActions.find(action => action.name === actionName);
    if (move) {
      onMove(index + move.offset);
      AccessibilityInfo.announceForAccessibility(getLabel(index + move.offset));
    } else if (actionName === 'activate') {
      onBlink();
    }
  }

  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={getLabel(index)}
      accessibilityActions={[
        {name: 'activate', label: 'Blink'},
        ...moveActions,
      ]}
      onAccessibilityAction={handleAction}
      onTap={onBlink}
      style={[styles.tile, size]}>
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <Bulb color={color} size={BULB_SIZE} cordLength={CORD_LENGTH} />
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.name}>
        {shortName}
      </AppText>
      <Icon name="drag-horizontal" size={20} color="muted" />
    </Sortable.Touchable>
  );
};

export default OrderTile;
