import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import TextField from '../../components/common/TextField';
import DiscardGuard from '../../components/feature/form/DiscardGuard';
import ColorStopsEditor from '../../components/feature/palette/ColorStopsEditor';
import PalettePreviewRow from '../../components/feature/palette/PalettePreviewRow';
import PreviewWarning from '../../components/feature/scene/PreviewWarning';
import {PALETTE_NAME_LENGTH} from '../../constants/limits';
import {ORIGINAL_PALETTE_NAME, SHUFFLE_PALETTE} from '../../constants/palettes';
import {useColorStops} from '../../hooks/useColorStops';
import {selectPalettes} from '../../stores/selectors/palettes';
import {savePalette} from '../../stores/slices/palettes';
import {isShallowEqual} from '../../utils/equality';
import {createId} from '../../utils/ids';
import {hasNameConflict} from '../../utils/names';
import {normalizeText} from '../../utils/text';
import {showToast} from '../../utils/toast';

const NAME_CONFLICT_ERROR = {message: 'Another palette has that name'};
// The palette picker lists these with the palettes of the store.
const MODE_PALETTES = [SHUFFLE_PALETTE, {name: ORIGINAL_PALETTE_NAME}];

/**
 * `route.params.draft` has the initial `name` and `colors`, and the `id` and
 * `createdAt` of a palette that is already saved.
 */
const PaletteEditorScreen = ({navigation, route}) => {
  const {draft} = route.params;
  const dispatch = useDispatch();
  const palettes = useSelector(selectPalettes);
  // Fixed at mount, so that a second press of Save cannot add a second palette.
  const [paletteId] = useState(() => draft.id ?? createId());
  const {
    control,
    handleSubmit,
    setError,
    formState: {isDirty, isSubmitSuccessful},
  } = useForm({defaultValues: {name: draft.name}});
  const colorStops = useColorStops(draft.colors);
  const {stops, selectedIndex} = colorStops;
  const colors = stops.map(stop => stop.hex);
  const hasChanges = isDirty || !isShallowEqual(colors, draft.colors);

  // An effect, so that DiscardGuard is disabled before the navigation.
  useEffect(() => {
    if (isSubmitSuccessful) {
      showToast('Palette saved');
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  const saveDraft = ({name}) => {
    const palette = {
      id: paletteId,
      name: normalizeText(name),
      colors,
      builtIn: false,
      createdAt: draft.createdAt ?? Date.now(),
    };
    // A saved name can equal that of a built-in palette from a later release.
    const isNewName = !draft.id || palette.name !== draft.name;
    if (
      isNewName &&
      hasNameConflict(palette, [...palettes, ...MODE_PALETTES])
    ) {
      setError('name', NAME_CONFLICT_ERROR, {shouldFocus: true});
      return;
    }
    dispatch(savePalette(palette));
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={draft.id ? 'Edit palette' : 'New palette'}
          hasBackButton
        />
      }
      footer={
        <>
          <PreviewWarning />
          <Button label="Save" onPress={handleSubmit(saveDraft)} />
        </>
      }>
      <TextField
        control={control}
        name="name"
        label="Palette name"
        lengthRange={PALETTE_NAME_LENGTH}
        tooShortMessage="Give your palette a name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ColorStopsEditor colorStops={colorStops} />
      <Card>
        <PalettePreviewRow stops={stops} selectedIndex={selectedIndex} />
      </Card>
      <DiscardGuard
        hasUnsavedChanges={hasChanges && !isSubmitSuccessful}
        title="Discard your changes?"
        description="They haven't been saved yet."
      />
    </Screen>
  );
};

export default PaletteEditorScreen;
