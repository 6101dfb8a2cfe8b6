import {colord} from 'colord';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {COLORS} from '../../../../constants/theme';
import {useEngine} from '../../../../context/RuntimeContext';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {selectIsSessionRunning} from '../../../../stores/selectors/session';
import AppText from '../../../common/AppText';
import Gradient from '../../../common/Gradient';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import PulseView from '../PulseView';
import styles from './style';

const DIAMETERS = {regular: 116, short: 96};

/** Fires the playing preset's event. It takes its hue from `color`. */
const TriggerButton = ({trigger: {label, icon}, color, pulse}) => {
  const engine = useEngine();
  const isRunning = useSelector(selectIsSessionRunning);
  const diameter = useIsShortScreen() ? DIAMETERS.short : DIAMETERS.regular;
  const hue = colord(color).hue();
  const borderColor = colord({h: hue, s: 70, l: 58}).toHex();
  const fillColor = colord({h: hue, s: 100, l: 86}).toHex();

  return (
    <View style={styles.container}>
      <PulseView
        pulse={pulse}
        minOpacity={0.45}
        maxScale={1.14}
        style={[styles.ring, {borderColor: fillColor}]}
      />
      <Touchable
        isRepeatable
        aria-label={label}
        disabled={!isRunning}
        onPress={() => engine.triggerSceneEvent()}
        style={[
          styles.button,
          {width: diameter, height: diameter, borderColor},
        ]}>
        <Gradient colors={[COLORS.white, fillColor]} />
        <Icon name={icon} size={diameter * 0.34} color="background" />
        <AppText
          variant="heading"
          role="none"
          color="background"
          allowFontScaling={false}
          style={{fontSize: diameter * 0.19}}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
};

export default TriggerButton;
