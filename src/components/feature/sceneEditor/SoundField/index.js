import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {SOUNDSCAPES} from '../../../../constants/soundscapes';
import Button from '../../../common/Button';
import ListRow from '../../../common/ListRow';
import Sheet from '../../../common/Sheet';
import OptionTiles from '../OptionTiles';

const COLUMN_COUNT = 3;
const OPTIONS = [
  ...Object.entries(SOUNDSCAPES).map(([value, {name, icon}]) => ({
    value,
    name,
    icon,
  })),
  {value: null, name: 'No sound', icon: 'volume-off'},
];

/** The scene's soundscape. Its sheet stays open, so that Try can play each in turn. */
const SoundField = ({control}) => {
  const {field} = useController({control, name: 'soundscape'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {name} = OPTIONS.find(option => option.value === field.value);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        title="Sound"
        value={name}
        aria-label={`Sound, ${name}`}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <Sheet
          title="Sound"
          description={SOUNDSCAPES[field.value]?.description ?? 'Lights only'}
          headerAction={
            <Button variant="link" label="Done" onPress={closeSheet} />
          }
          onClose={closeSheet}>
          <OptionTiles
            label="Sound"
            options={OPTIONS}
            columnCount={COLUMN_COUNT}
            value={field.value}
            onChange={field.onChange}
          />
        </Sheet>
      )}
    </>
  );
};

export default SoundField;
