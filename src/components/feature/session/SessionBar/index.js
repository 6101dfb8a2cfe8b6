import {View} from 'react-native';
import {GRADIENTS, SPACING} from '../../../../constants/theme';
import {useContentFrame} from '../../../../hooks/useContentFrame';
import AppText from '../../../common/AppText';
import Gradient from '../../../common/Gradient';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import ModeThumbnail from '../../scene/ModeThumbnail';
import styles from './style';

// Both lines fit in SIZES.sessionBar.
const LABEL_PROPS = {
  color: 'black',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
};

/**
 * A button named `label` that shows `mode` under the optional `icon`,
 * with the separate `action` beside it.
 */
const SessionBar = ({mode, label, title, summary, icon, action, onPress}) => {
  const {sideInset} = useContentFrame();
  return (
    <View style={[styles.bar, {marginHorizontal: sideInset + SPACING.small}]}>
      <Gradient colors={GRADIENTS.brand} direction="right" />
      <Touchable
        aria-label={label}
        aria-valuetext={summary}
        onPress={onPress}
        style={styles.summary}>
        <View>
          <ModeThumbnail mode={mode} size={46} />
          {icon && (
            <View style={styles.iconOverlay}>
              <Icon name={icon} color="white" size={30} />
            </View>
          )}
        </View>
        <View style={styles.labels}>
          <AppText variant="row" {...LABEL_PROPS}>
            {title}
          </AppText>
          <AppText variant="caption" {...LABEL_PROPS} style={styles.status}>
            {summary}
          </AppText>
        </View>
      </Touchable>
      {action}
    </View>
  );
};

export default SessionBar;
