import {useCallback, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {selectSessionSummary} from '../../../../stores/selectors/sessionSummary';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import BarIndicator from './BarIndicator';
import styles from './style';

const FONT_SIZE_RATIO = 0.31;

function useTempoBpm() {
  const engine = useEngine();
  const subscribe = useCallback(
    onChange => engine.addListener('tempo', onChange),
    [engine],
  );
  return useSyncExternalStore(subscribe, engine.getTempoBpm);
}

/** The tempo or, without one, an icon for the session's state. */
const RingContent = ({diameter}) => {
  const tempoBpm = useTempoBpm();
  const icon = useSelector(state => selectSessionSummary(state).icon);
  const fontSize = Math.round(diameter * FONT_SIZE_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label={
        tempoBpm === null ? 'Beat indicator' : `${tempoBpm} beats per minute`
      }
      style={styles.content}>
      {tempoBpm === null ? (
        <Icon name={icon} size={fontSize} color="heading" />
      ) : (
        <>
          <AppText
            variant="display"
            role="none"
            allowFontScaling={false}
            style={{fontSize, lineHeight: fontSize * 1.1}}>
            {tempoBpm}
          </AppText>
          <AppText
            variant="label"
            color="muted"
            maxFontSizeMultiplier={1.3}
            style={styles.unit}>
            BPM
          </AppText>
          <BarIndicator />
        </>
      )}
    </View>
  );
};

export default RingContent;
