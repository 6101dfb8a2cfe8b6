import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '../../components/common/Card';
import IconBadge from '../../components/common/IconBadge';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SceneTile from '../../components/feature/scene/SceneTile';
import {ROUTES} from '../../constants/routes';
import {selectPresetModes} from '../../stores/selectors/modes';
import styles from './Scenes.style';

const renderSceneTile = ({item: mode}) => <SceneTile mode={mode} />;

const ScenesScreen = ({navigation}) => {
  const presetModes = useSelector(selectPresetModes);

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
        data={presetModes}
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
