import Button from '../../../common/Button';

const SaveSceneButton = ({isLocked, ...buttonProps}) => (
  <Button
    icon={isLocked ? 'lock' : 'heart'}
    label="Save"
    accessibilityHint={isLocked ? 'Needs the unlock' : undefined}
    {...buttonProps}
  />
);

export default SaveSceneButton;
