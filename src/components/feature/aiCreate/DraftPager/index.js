import {View} from 'react-native';
import AppText from '../../../common/AppText';
import IconButton from '../../../common/IconButton';
import styles from './style';

// The pager shares the header with the screen's title.
const MAX_LABEL_SCALE = 1.2;

const DraftPager = ({draftIndex, draftCount, onIndexChange}) => (
  <View style={styles.pager}>
    <IconButton
      isRepeatable
      icon="chevron-left"
      label="Previous version"
      variant="plain"
      disabled={draftIndex === 0}
      onPress={() => onIndexChange(draftIndex - 1)}
    />
    <AppText
      variant="label"
      aria-label={`Version ${draftIndex + 1} of ${draftCount}`}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={styles.position}>
      {draftIndex + 1}/{draftCount}
    </AppText>
    <IconButton
      isRepeatable
      icon="chevron-right"
      label="Next version"
      variant="plain"
      disabled={draftIndex === draftCount - 1}
      onPress={() => onIndexChange(draftIndex + 1)}
    />
  </View>
);

export default DraftPager;
