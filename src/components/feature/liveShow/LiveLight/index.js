import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import AnimatedBulb from './AnimatedBulb';
import styles from './style';

const ABSENCES = {
  unresponsive: {icon: 'lightbulb-off-outline', description: 'not responding'},
  poweredOff: {icon: 'power', description: 'switched off elsewhere'},
  changed: {icon: 'hand-back-right-outline', description: 'changed elsewhere'},
};

const LabeledIndicator = ({label, description, size, children}) => (
  <View accessible role="img" aria-label={description} style={styles.light}>
    <View style={[styles.indicator, {width: size, height: size}]}>
      {children}
    </View>
    <AppText
      variant="small"
      color="secondary"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={1.2}
      style={styles.name}>
      {label}
    </AppText>
  </View>
);

/** One of `selectSessionLights`: its live state above its `shortName`. */
const LiveLight = ({light, shortName, lightStates, size}) => {
  const absence = ABSENCES[light.absenceReason];
  return (
    <LabeledIndicator
      label={shortName}
      description={
        absence ? `${light.name}, ${absence.description}` : light.name
      }
      size={size}>
      {absence ? (
        <View style={styles.placeholder}>
          <Icon name={absence.icon} size={16} color="muted" />
        </View>
      ) : (
        <AnimatedBulb
          lightId={light.id}
          lightStates={lightStates}
          size={size}
        />
      )}
    </LabeledIndicator>
  );
};

/** Replaces the `count` lights that do not fit in the grid. */
export const OverflowCount = ({count, size}) => (
  <LabeledIndicator
    label="more"
    description={`${count} more lights`}
    size={size}>
    <AppText variant="row" allowFontScaling={false}>
      +{count}
    </AppText>
  </LabeledIndicator>
);

export default LiveLight;
