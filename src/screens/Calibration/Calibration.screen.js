import {useFocusEffect} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {useCallback, useState} from 'react';
import {SectionList, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import CardSegment from '../../components/common/CardSegment';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CalibrationRow from '../../components/feature/calibration/CalibrationRow';
import LatencyCard from '../../components/feature/calibration/LatencyCard';
import LightSheet from '../../components/feature/calibration/LightSheet';
import MicrophoneGainCard from '../../components/feature/calibration/MicrophoneGainCard';
import NoLightsCard from '../../components/feature/home/NoLightsCard';
import MicrophonePrompt from '../../components/feature/session/MicrophonePrompt';
import {useEngine} from '../../context/RuntimeContext';
import {useScreenContentStyle} from '../../hooks/useScreenContentStyle';
import {selectRooms, selectUsedLights} from '../../stores/selectors/lights';
import styles from './Calibration.style';

const selectSections = createSelector(
  [selectRooms, selectUsedLights],
  (rooms, usedLights) =>
    rooms
      .map(room => ({
        ...room,
        data: room.data.filter(light => usedLights.includes(light)),
      }))
      .filter(room => room.data.length > 0),
);

const ListHeader = () => (
  <View style={styles.listHeader}>
    <LatencyCard />
    <MicrophoneGainCard />
    <MicrophonePrompt />
    <View style={styles.lightsHeader}>
      <AppText variant="section">Each light</AppText>
      <AppText variant="caption">Brightness limit</AppText>
    </View>
  </View>
);

const renderRoomTitle = ({section}) => (
  <AppText
    role="heading"
    variant="label"
    color="muted"
    style={styles.roomTitle}>
    {section.title}
  </AppText>
);

const renderRoomFooter = () => <View style={styles.roomFooter} />;

const CalibrationScreen = () => {
  const contentStyle = useScreenContentStyle();
  const sections = useSelector(selectSections);
  const engine = useEngine();
  const [openLightId, setOpenLightId] = useState(null);
  const openLight = useSelector(state =>
    selectUsedLights(state).find(light => light.id === openLightId),
  );

  // Opening a sheet, closing it and losing focus each stop the preview.
  const setOpenSheet = useCallback(
    lightId => {
      engine.stopPreview();
      setOpenLightId(lightId);
    },
    [engine],
  );
  const closeSheet = useCallback(() => setOpenSheet(null), [setOpenSheet]);
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));

  const renderLight = ({item: light, index, section}) => (
    <CardSegment index={index} count={section.data.length}>
      <CalibrationRow {...light} onOpen={setOpenSheet} />
    </CardSegment>
  );

  return (
    <Screen
      header={<ScreenHeader title="Calibration" hasBackButton />}
      isScrollable={false}>
      <SectionList
        sections={sections}
        renderItem={renderLight}
        renderSectionHeader={sections.length > 1 ? renderRoomTitle : undefined}
        renderSectionFooter={renderRoomFooter}
        ListHeaderComponent={ListHeader}
        ListEmptyComponent={NoLightsCard}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
      />
      {openLight && (
        <LightSheet key={openLightId} light={openLight} onClose={closeSheet} />
      )}
    </Screen>
  );
};

export default CalibrationScreen;
