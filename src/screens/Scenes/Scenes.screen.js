import {FlatList} from 'react-native';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CreateOptions from '../../components/feature/scene/CreateOptions';
import SceneTile from '../../components/feature/scene/SceneTile';
import {PRESETS} from '../../constants/presets';
import {useIsWideScreen} from '../../hooks/useIsWideScreen';
import styles from './Scenes.style';

const renderSceneTile = ({item: preset}) => (
  <SceneTile modeId={preset.presetKey} />
);

const ScenesScreen = () => {
  const columnCount = useIsWideScreen() ? 3 : 2;
  return (
    <Screen header={<ScreenHeader title="Scenes" />} isScrollable={false}>
      <FlatList
        // FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        data={PRESETS}
        renderItem={renderSceneTile}
        numColumns={columnCount}
        ListHeaderComponent={CreateOptions}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

export default ScenesScreen;
