import {SCENE_NAME_LENGTH} from '../../../../constants/limits';
import TextField from '../../../common/TextField';

/** The `name` field of a scene's form. The props are TextField's. */
const SceneNameField = fieldProps => (
  <TextField
    name="name"
    label="Scene name"
    lengthRange={SCENE_NAME_LENGTH}
    tooShortMessage="Give your scene a name"
    selectTextOnFocus
    autoCapitalize="words"
    returnKeyType="done"
    {...fieldProps}
  />
);

export default SceneNameField;
