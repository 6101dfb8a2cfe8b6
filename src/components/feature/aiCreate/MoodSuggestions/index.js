import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {MOOD_SUGGESTIONS} from '../../../../constants/sceneAi';
import Carousel from '../../../common/Carousel';
import Chip from '../../../common/Chip';
import ConfirmSheet from '../../../common/ConfirmSheet';
import styles from './style';

/**
 * Example moods, wrapped or in one scrolling row. While `hasTypedMood`,
 * `onSelect(suggestion)` requires confirmation.
 */
const MoodSuggestions = ({isWrapped, hasTypedMood, onSelect}) => {
  const [pendingSuggestion, setPendingSuggestion] = useState(null);

  const selectSuggestion = suggestion => {
    Keyboard.dismiss();
    if (hasTypedMood) {
      setPendingSuggestion(suggestion);
    } else {
      onSelect(suggestion);
    }
  };

  const confirmSuggestion = () => {
    onSelect(pendingSuggestion);
    setPendingSuggestion(null);
  };

  const renderChip = suggestion => (
    <Chip
      key={suggestion}
      label={suggestion}
      onPress={() => selectSuggestion(suggestion)}
    />
  );

  return (
    <View style={[styles.container, isWrapped && styles.wrapped]}>
      {isWrapped ? (
        MOOD_SUGGESTIONS.map(renderChip)
      ) : (
        <Carousel
          data={MOOD_SUGGESTIONS}
          keyboardShouldPersistTaps="handled"
          renderItem={({item}) => renderChip(item)}
        />
      )}
      {pendingSuggestion && (
        <ConfirmSheet
          title="Replace what you wrote?"
          description={`Your mood will change to “${pendingSuggestion}”.`}
          confirmLabel="Replace"
          cancelLabel="Keep mine"
          onConfirm={confirmSuggestion}
          onClose={() => setPendingSuggestion(null)}
        />
      )}
    </View>
  );
};

export default MoodSuggestions;
