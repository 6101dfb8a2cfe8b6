import {FlatList} from 'react-native';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CreateOptions from '../../components/feature/scene/CreateOptions';
import SceneTile from '../../components/feature/scene/SceneTile';
import {PRESETS} from '../../constants/presets';
import styles from './Scenes.style';

const renderSceneTile = ({item: preset}) => (
  <SceneTile modeId={preset.presetKey} />
);

const ScenesScreen = () => (
  <Screen header={<ScreenHeader title="Scenes" />} isScrollable={false}>
    <FlatList
      data={PRESETS}
      renderItem={renderSceneTile}
      numColumns={2}
      ListHeaderComponent={CreateOptions}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  </Screen>
);

export default ScenesScreen;
