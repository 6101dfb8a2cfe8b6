import {useState} from 'react';
import {SectionList, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectRooms} from '../../../../stores/selectors/lights';
import {getLightIds} from '../../../../utils/lightFilter';
import {sortMatchesFirst} from '../../../../utils/sorting';
import Button from '../../../common/Button';
import CardSegment from '../../../common/CardSegment';
import SectionHeader from '../../../common/SectionHeader';
import EmptyLightList from '../EmptyLightList';
import LightRow from '../LightRow';
import styles from './style';

export const BLINK_HINT = 'Tap a bulb to make it blink.';
export const SELECTION_HINT = 'Tick the ones that should join the show.';

const RoomHeader = ({room, selectedIds, onSelect}) => {
  const lightIds = getLightIds(room.data);
  const isFullySelected = lightIds.every(id => selectedIds.has(id));
  const label = isFullySelected ? 'Clear' : 'Select all';
  return (
    <View style={styles.roomHeader}>
      <SectionHeader
        title={room.title}
        trailing={
          <Button
            variant="link"
            label={label}
            aria-label={`${label}, ${room.title}`}
            onPress={() => onSelect(lightIds, !isFullySelected)}
          />
        }
      />
    </View>
  );
};

/**
 * The home's lights by room, under `header`. Rooms with a selected light come
 * first, as of the mount, so that no row moves during a tap.
 * @param props.selection The result of `useLightSelection`.
 * @param props.blink The result of `useLightBlink`.
 */
const LightList = ({selection, blink, header}) => {
  const rooms = useSelector(selectRooms);
  const selectedIds = new Set(getLightIds(selection.selectedLights));
  const [initialIds] = useState(selectedIds);
  const wasSelected = room => room.data.some(({id}) => initialIds.has(id));

  const renderRoomHeader = ({section}) => (
    <RoomHeader
      room={section}
      selectedIds={selectedIds}
      onSelect={selection.setLightsSelected}
    />
  );

  const renderLight = ({item: light, index, section}) => (
    <CardSegment index={index} count={section.data.length}>
      <LightRow
        {...light}
        isSelected={selectedIds.has(light.id)}
        blinkPhase={blink.getBlinkPhase(light.id)}
        onSelect={selection.setLightsSelected}
        onBlink={blink.blinkLight}
      />
    </CardSegment>
  );

  return (
    <SectionList
      sections={sortMatchesFirst(rooms, wasSelected)}
      renderItem={renderLight}
      renderSectionHeader={renderRoomHeader}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      ListHeaderComponent={rooms.length > 0 ? header : null}
      ListEmptyComponent={<EmptyLightList />}
      contentContainerStyle={styles.content}
    />
  );
};

export default LightList;
