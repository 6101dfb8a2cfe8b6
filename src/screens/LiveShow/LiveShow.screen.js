import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import DarkScreen from '../../components/feature/liveShow/DarkScreen';
import LiveControlsSheet from '../../components/feature/liveShow/LiveControlsSheet';
import LiveShowFooter from '../../components/feature/liveShow/LiveShowFooter';
import LiveShowHeader from '../../components/feature/liveShow/LiveShowHeader';
import PaletteSheet from '../../components/feature/liveShow/PaletteSheet';
import SessionView from '../../components/feature/liveShow/SessionView';
import SleepTimerSheet from '../../components/feature/sleep/SleepTimerSheet';
import {useCloseLiveShow} from '../../hooks/useCloseLiveShow';
import {useDarkScreen} from '../../hooks/useDarkScreen';
import {useModeAppearance} from '../../hooks/useModeAppearance';
import {
  selectIsSessionActive,
  selectLatestMode,
} from '../../stores/selectors/session';
import styles from './LiveShow.style';

/** A new `route.params.idleAt` closes the open sheet. */
const LiveShowScreen = ({route}) => {
  const isFocused = useIsFocused();
  const mode = useModeAppearance(selectLatestMode);
  const isSessionActive = useSelector(selectIsSessionActive);
  /** @type {'controls'|'palette'|'sleepTimer'|null} */
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = useCallback(() => setSheetName(null), []);
  const {isDark, showControls, hideControls} = useDarkScreen(
    sheetName !== null,
  );

  useEffect(closeSheet, [closeSheet, isSessionActive, route.params?.idleAt]);

  useCloseLiveShow(isDark);

  // SessionView is mounted only while it is visible, which stops its animations.
  if (!isFocused || !mode) {
    return null;
  }
  if (isDark) {
    return <DarkScreen onShowControls={showControls} />;
  }
  return (
    <View style={styles.screen}>
      <SessionView
        mode={mode}
        header={
          <LiveShowHeader
            title={mode.name}
            onOpenControls={() => setSheetName('controls')}
          />
        }
        footer={
          <LiveShowFooter
            onDarkenScreen={hideControls}
            onOpenSleepTimer={() => setSheetName('sleepTimer')}
          />
        }
        onPressPalette={() => setSheetName('palette')}
      />
      {sheetName === 'controls' && (
        <LiveControlsSheet mode={mode} onClose={closeSheet} />
      )}
      {sheetName === 'palette' && (
        <PaletteSheet mode={mode} onClose={closeSheet} />
      )}
      {sheetName === 'sleepTimer' && <SleepTimerSheet onClose={closeSheet} />}
    </View>
  );
};

export default LiveShowScreen;
