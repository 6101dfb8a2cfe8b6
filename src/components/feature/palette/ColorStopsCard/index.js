import {View} from 'react-native';
import {PALETTE_COLOR_COUNT} from '../../../../constants/limits';
import {formatPercent} from '../../../../utils/text';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import SliderRow from '../../../common/SliderRow';
import Touchable from '../../../common/Touchable';
import styles from './style';

const BRIGHTNESS_RANGE = {min: 10, max: 100};
const BRIGHTNESS_STEP = 5;

/** Selects, adds and removes color `stops`, and sets the selected one's brightness. */
const ColorStopsCard = ({
  stops,
  selectedIndex,
  onSelect,
  onUpdate,
  onAdd,
  onRemove,
}) => {
  const selectedStop = stops[selectedIndex];
  const setBrightness = brightness => onUpdate(selectedStop.id, {brightness});

  const renderSwatch = (stop, index) => (
    <Touchable
      key={stop.id}
      role="radio"
      aria-label={`Colour ${index + 1}`}
      aria-checked={stop === selectedStop}
      onPress={() => onSelect(stop.id)}
      style={[styles.swatch, stop === selectedStop && styles.selectedSwatch]}>
      <View style={[styles.color, {backgroundColor: stop.hex}]} />
    </Touchable>
  );

  return (
    <Card>
      <View aria-live="polite" style={styles.header}>
        <AppText variant="row" style={styles.count}>
          {stops.length} of {PALETTE_COLOR_COUNT.max} colours
        </AppText>
        <Button
          isRepeatable
          variant="link"
          label="Remove"
          aria-label={`Remove colour ${selectedIndex + 1}`}
          disabled={stops.length <= PALETTE_COLOR_COUNT.min}
          onPress={onRemove}
        />
      </View>
      <View style={styles.swatches}>
        {stops.map(renderSwatch)}
        {stops.length < PALETTE_COLOR_COUNT.max && (
          <Touchable
            aria-label="Add a colour"
            onPress={onAdd}
            style={styles.swatch}>
            <View style={styles.addIcon}>
              <Icon name="plus" size={20} />
            </View>
          </Touchable>
        )}
      </View>
      <SliderRow
        label="Brightness"
        range={BRIGHTNESS_RANGE}
        step={BRIGHTNESS_STEP}
        value={selectedStop.brightness}
        formatValue={formatPercent}
        onChange={setBrightness}
      />
    </Card>
  );
};

export default ColorStopsCard;
