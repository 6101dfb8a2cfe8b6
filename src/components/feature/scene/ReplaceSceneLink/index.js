import Button from '../../../common/Button';
import styles from './style';

/** The free alternative to a locked Save, for the bottom of a footer. */
const ReplaceSceneLink = buttonProps => (
  <Button
    variant="link"
    label="Replace a saved scene"
    style={styles.link}
    {...buttonProps}
  />
);

export default ReplaceSceneLink;
