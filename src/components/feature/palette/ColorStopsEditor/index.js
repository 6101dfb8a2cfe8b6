import ColorStopsCard from '../ColorStopsCard';
import ColorWheel from '../ColorWheel';

/** The color wheel above its stops. `colorStops` is the result of `useColorStops`. */
const ColorStopsEditor = ({colorStops}) => {
  const stopProps = {
    stops: colorStops.stops,
    selectedIndex: colorStops.selectedIndex,
    onSelect: colorStops.selectStop,
    onUpdate: colorStops.updateStop,
  };
  return (
    <>
      <ColorWheel {...stopProps} />
      <ColorStopsCard
        {...stopProps}
        onAdd={colorStops.addStop}
        onRemove={colorStops.removeSelectedStop}
      />
    </>
  );
};

export default ColorStopsEditor;
