import {createSelector} from '@reduxjs/toolkit';
import {SectionList, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import CardSegment from '../../components/common/CardSegment';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionHeader from '../../components/common/SectionHeader';
import BrightnessCapRow from '../../components/feature/calibration/BrightnessCapRow';
import LatencyCard from '../../components/feature/calibration/LatencyCard';
import MicrophoneGainCard from '../../components/feature/calibration/MicrophoneGainCard';
import NoLightsCard from '../../components/feature/home/NoLightsCard';
import MicrophonePrompt from '../../components/feature/session/MicrophonePrompt';
import {useBrightnessCapPreview} from '../../hooks/useBrightnessCapPreview';
import {useScreenContentStyle} from '../../hooks/useScreenContentStyle';
import {selectEnabledRooms} from '../../stores/selectors/lights';
import styles from './Calibration.style';

// In screen heights. The default of 21 would mount all of 50 native sliders.
const RENDER_WINDOW_SIZE = 5;

const selectSections = createSelector([selectEnabledRooms], rooms =>
  rooms.map(({title, data}) => ({
    key: title,
    title,
    data: data.filter(light => light.enabled),
  })),
);

const ListHeader = () => (
  <View style={styles.listHeader}>
    <LatencyCard />
    <MicrophoneGainCard />
    <MicrophonePrompt />
    <SectionHeader title="Brightness limit" />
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
  const preview = useBrightnessCapPreview();

  const renderLight = ({item: light, index, section}) => (
    <CardSegment index={index} count={section.data.length}>
      <BrightnessCapRow {...light} preview={preview} />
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
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
};

export default CalibrationScreen;
