import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {DoubleTapContext} from '../../../context/DoubleTapContext';
import styles from './style';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers the point of the latest button press for DOUBLE_TAP_INTERVAL_MS, so
 * that a second tap cannot reach whatever replaced the button. A covering view
 * also stops native sliders and switches. Taps elsewhere are unaffected.
 */
const DoubleTapGuard = ({children}) => {
  const [blockedPoint, setBlockedPoint] = useState(null);

  useEffect(() => {
    if (blockedPoint) {
      const timeoutId = setTimeout(
        () => setBlockedPoint(null),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [blockedPoint]);

  return (
    <DoubleTapContext value={setBlockedPoint}>
      {children}
      {blockedPoint && (
        <View
          aria-hidden
          collapsable={false}
          style={[
            styles.cover,
            {left: blockedPoint.pageX, top: blockedPoint.pageY},
          ]}
        />
      )}
    </DoubleTapContext>
  );
};

export default DoubleTapGuard;
