import {useEffect} from 'react';
import {useColorStops} from '../../../../hooks/useColorStops';
import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import ColorStopsEditor from '../../palette/ColorStopsEditor';

/** Edits single colors. `onChange` receives the hex colors after every change. */
const ColorsSheet = ({initialColors, onChange, onClose}) => {
  const colorStops = useColorStops(initialColors);
  const {stops} = colorStops;

  useEffect(() => {
    onChange(stops.map(stop => stop.hex));
  }, [onChange, stops]);

  return (
    <Sheet
      title="Colours"
      headerAction={<Button variant="link" label="Done" onPress={onClose} />}
      onClose={onClose}>
      <ColorStopsEditor colorStops={colorStops} />
    </Sheet>
  );
};

export default ColorsSheet;
