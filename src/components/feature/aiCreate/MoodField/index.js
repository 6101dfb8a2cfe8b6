import {PROMPT_LENGTH} from '../../../../constants/limits';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import TextField from '../../../common/TextField';
import styles from './style';

// The note shares a line with the length counter.
const MAX_NOTE_SCALE = 1.3;

/** The `moodText` field of the form that `control` belongs to. */
const MoodField = ({control, onSubmit}) => (
  <TextField
    control={control}
    name="moodText"
    label="Mood"
    placeholder="Describe a mood, a place or a moment"
    lengthRange={PROMPT_LENGTH}
    tooShortMessage="Describe a little more"
    multiline
    returnKeyType="go"
    submitBehavior="blurAndSubmit"
    onSubmitEditing={onSubmit}
    footer={
      <>
        <Icon name="shield-check" size={14} color="muted" />
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_NOTE_SCALE}
          style={styles.privacyNote}>
          Made on your phone
        </AppText>
      </>
    }
  />
);

export default MoodField;
