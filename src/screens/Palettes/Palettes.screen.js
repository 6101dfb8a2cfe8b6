import {useEffect, useRef, useState} from 'react';
import {SectionList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionHeader from '../../components/common/SectionHeader';
import CreateButton from '../../components/feature/form/CreateButton';
import DeletePaletteSheet from '../../components/feature/palette/DeletePaletteSheet';
import PaletteCard from '../../components/feature/palette/PaletteCard';
import {PALETTE_NAME_LENGTH} from '../../constants/limits';
import {
  BRAND_PALETTE_COLORS,
  BUILT_IN_PALETTES,
} from '../../constants/palettes';
import {ROUTES} from '../../constants/routes';
import {useScreenContentStyle} from '../../hooks/useScreenContentStyle';
import {useUnlockGate} from '../../hooks/useUnlockGate';
import {selectIsPaletteEditingLocked} from '../../stores/selectors/freeTier';
import {selectBeatMode} from '../../stores/selectors/modes';
import {selectUserPalettes} from '../../stores/selectors/palettes';
import {updateModeSettings} from '../../stores/slices/modeSettings';
import {createDuplicateName} from '../../utils/names';
import styles from './Palettes.style';

const NEW_PALETTE_DRAFT = {name: '', colors: BRAND_PALETTE_COLORS.slice(0, 3)};

const TOP_LOCATION = {
  sectionIndex: 0,
  itemIndex: 0,
  viewPosition: 1,
  animated: false,
};

const renderSectionHeader = ({section}) => (
  <View style={styles.sectionHeader}>
    <SectionHeader title={section.title} />
  </View>
);

const EmptyPalettesCard = ({isLocked, onPress}) => (
  <Card style={styles.listItem}>
    <ListRow
      icon={isLocked ? 'lock' : 'palette'}
      title="Make your own palette"
      subtitle={isLocked ? 'Comes with the unlock' : 'Mix up to six colours'}
      onPress={onPress}
    />
  </Card>
);

const PalettesScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const contentStyle = useScreenContentStyle();
  const runWhenUnlocked = useUnlockGate();
  const isLocked = useSelector(selectIsPaletteEditingLocked);
  const beatMode = useSelector(selectBeatMode);
  const userPalettes = useSelector(selectUserPalettes);
  const [paletteToDelete, setPaletteToDelete] = useState(null);
  const listRef = useRef(null);
  const newestPaletteId = userPalettes[0]?.id;

  // A duplicate is listed first, which can be far above its original.
  useEffect(() => {
    listRef.current.scrollToLocation(TOP_LOCATION);
  }, [newestPaletteId]);

  const openEditor = draft =>
    runWhenUnlocked(
      isLocked,
      () => navigation.navigate(ROUTES.paletteEditor, {draft}),
      'Editing comes with the unlock.',
    );
  const openNewPalette = () => openEditor(NEW_PALETTE_DRAFT);
  const openDuplicate = ({name, colors}) =>
    openEditor({
      name: createDuplicateName(name, userPalettes, PALETTE_NAME_LENGTH),
      colors,
    });

  const renderPalette = ({item: palette}) => (
    <PaletteCard
      palette={palette}
      isSelected={palette.id === beatMode.palette.id}
      isEditingLocked={isLocked}
      onSelect={() =>
        dispatch(
          updateModeSettings({
            modeId: beatMode.id,
            changes: {paletteId: palette.id},
          }),
        )
      }
      onEdit={() => openEditor(palette)}
      onDuplicate={() => openDuplicate(palette)}
      onDelete={() => setPaletteToDelete(palette)}
    />
  );

  const newButton = (
    <CreateButton
      icon={isLocked ? 'lock' : 'plus'}
      label="New"
      aria-label={isLocked ? 'New palette, locked' : 'New palette'}
      onPress={openNewPalette}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Palettes" hasBackButton trailing={newButton} />
      }
      isScrollable={false}>
      <SectionList
        ref={listRef}
        sections={[
          {title: 'Yours', data: userPalettes},
          {title: 'Built in', data: BUILT_IN_PALETTES},
        ]}
        renderItem={renderPalette}
        renderSectionHeader={renderSectionHeader}
        renderSectionFooter={({section}) =>
          section.data.length === 0 && (
            <EmptyPalettesCard isLocked={isLocked} onPress={openNewPalette} />
          )
        }
        ListHeaderComponent={
          <AppText style={styles.listItem}>
            Tap a palette to use it for Beat Sync.
          </AppText>
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        contentContainerStyle={contentStyle}
      />
      {paletteToDelete && (
        <DeletePaletteSheet
          palette={paletteToDelete}
          onClose={() => setPaletteToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default PalettesScreen;
