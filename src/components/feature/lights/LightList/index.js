import {SectionList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectRooms} from '../../../../stores/selectors/lights';
import {setRoomEnabled} from '../../../../stores/thunks/lights';
import AppText from '../../../common/AppText';
import CardSegment from '../../../common/CardSegment';
import Chip from '../../../common/Chip';
import SectionHeader from '../../../common/SectionHeader';
import EmptyLightListCard from '../EmptyLightListCard';
import LightRow from '../LightRow';
import styles from './style';

const INSTRUCTION = <AppText>Tick the ones that should join the show.</AppText>;

const RoomHeader = ({room}) => {
  const dispatch = useDispatch();
  const isFullyEnabled = room.data.every(light => light.enabled);
  const label = isFullyEnabled ? 'Clear' : 'Select all';
  return (
    <View style={styles.roomHeader}>
      <SectionHeader
        title={room.title}
        trailing={
          <Chip
            label={label}
            aria-label={`${label}, ${room.title}`}
            onPress={() => dispatch(setRoomEnabled(room, !isFullyEnabled))}
          />
        }
      />
    </View>
  );
};

const renderRoomHeader = ({section}) => <RoomHeader room={section} />;

const renderLight = ({item: light, index, section}) => (
  <CardSegment index={index} count={section.data.length}>
    <LightRow {...light} />
  </CardSegment>
);

/** The home's lights by room. Each change is saved at once. */
const LightList = () => {
  const rooms = useSelector(selectRooms);
  return (
    <SectionList
      sections={rooms}
      renderItem={renderLight}
      renderSectionHeader={renderRoomHeader}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      ListHeaderComponent={rooms.length > 0 ? INSTRUCTION : null}
      ListEmptyComponent={<EmptyLightListCard style={styles.empty} />}
      contentContainerStyle={styles.content}
    />
  );
};

export default LightList;
