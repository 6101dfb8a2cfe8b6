import {FlatList} from 'react-native';
import Card from '../../components/common/Card';
import IconBadge from '../../components/common/IconBadge';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SceneTile from '../../components/feature/scene/SceneTile';
import {PRESETS} from '../../constants/presets';
import {ROUTES} from '../../constants/routes';
import styles from './Scenes.style';

const renderSceneTile = ({item: preset}) => (
  <SceneTile modeId={preset.presetKey} />
);

const ScenesScreen = ({navigation}) => {
  const aiCreateLink = (
    <Card>
      <ListRow
        leading={<IconBadge icon="creation" isHighlighted />}
        title="Describe a mood"
        subtitle="Get a scene made just for you"
        onPress={() => navigation.navigate(ROUTES.aiCreate)}
      />
    </Card>
  );

  return (
    <Screen header={<ScreenHeader title="Scenes" />} isScrollable={false}>
      <FlatList
        data={PRESETS}
        renderItem={renderSceneTile}
        numColumns={2}
        ListHeaderComponent={aiCreateLink}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

export default ScenesScreen;
