import {useRef} from 'react';
import {ScrollView} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {BEAT_PATTERNS} from '../../../../constants/modes';
import {selectReduceFlashing} from '../../../../stores/selectors/settings';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import AppText from '../../../common/AppText';
import Chip from '../../../common/Chip';
import styles from './style';

const PATTERN_LABELS = {
  auto: 'Auto',
  pulse: 'Pulse',
  chase: 'Chase',
  alternate: 'Alternate',
  wave: 'Wave',
  sparkle: 'Sparkle',
  colorOnly: 'Colour only',
};

const PatternPicker = ({mode}) => {
  const dispatch = useDispatch();
  const reduceFlashing = useSelector(selectReduceFlashing);
  const scrollViewRef = useRef(null);

  const revealSelectedPattern = () => {
    if (BEAT_PATTERNS.indexOf(mode.pattern) >= BEAT_PATTERNS.length / 2) {
      scrollViewRef.current?.scrollToEnd({animated: false});
    }
  };

  if (reduceFlashing) {
    return (
      <AppText variant="caption" color="secondary" isCentered>
        Patterns are off while Reduce flashing is on.
      </AppText>
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Pattern"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedPattern}
      style={styles.scrollView}
      contentContainerStyle={styles.patterns}>
      {BEAT_PATTERNS.map(pattern => (
        <Chip
          key={pattern}
          role="radio"
          label={PATTERN_LABELS[pattern]}
          aria-checked={pattern === mode.pattern}
          isSelected={pattern === mode.pattern}
          onPress={() =>
            dispatch(updateModeSettings({modeId: mode.id, changes: {pattern}}))
          }
        />
      ))}
    </ScrollView>
  );
};

export default PatternPicker;
