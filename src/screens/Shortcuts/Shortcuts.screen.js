import {useState} from 'react';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import CardSegment from '../../components/common/CardSegment';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import PinnedModeRow from '../../components/feature/shortcuts/PinnedModeRow';
import ShortcutGuides from '../../components/feature/shortcuts/ShortcutGuides';
import {useScreenContentStyle} from '../../hooks/useScreenContentStyle';
import {selectModes} from '../../stores/selectors/modes';
import {selectPinnedModeIds} from '../../stores/selectors/shortcuts';
import styles from './Shortcuts.style';

// Limits the scroll distance to ShortcutGuides.
const COLLAPSED_MODE_COUNT = 5;

const ShortcutsScreen = () => {
  const contentStyle = useScreenContentStyle();
  const modes = useSelector(selectModes);
  const pinnedModeIds = useSelector(selectPinnedModeIds);
  // A row that the user unpins stays in view.
  const [initiallyPinnedIds] = useState(pinnedModeIds);
  const [isExpanded, setIsExpanded] = useState(false);

  const alwaysVisibleIds = [...initiallyPinnedIds, ...pinnedModeIds];
  const visibleModes = modes.filter(
    (mode, index) =>
      isExpanded ||
      index < COLLAPSED_MODE_COUNT ||
      alwaysVisibleIds.includes(mode.id),
  );

  const renderMode = ({item: mode, index}) => (
    <CardSegment index={index} count={visibleModes.length}>
      <PinnedModeRow mode={mode} />
    </CardSegment>
  );

  return (
    <Screen
      header={<ScreenHeader title="Shortcuts" hasBackButton />}
      isScrollable={false}>
      <FlatList
        data={visibleModes}
        renderItem={renderMode}
        ListHeaderComponent={
          <AppText style={styles.introduction}>
            Pinned modes appear when you press and hold the app icon.
          </AppText>
        }
        ListFooterComponent={
          <>
            <Button
              variant="link"
              label={
                isExpanded ? 'Show fewer' : `Show all ${modes.length} modes`
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
            <ShortcutGuides />
          </>
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
};

export default ShortcutsScreen;
