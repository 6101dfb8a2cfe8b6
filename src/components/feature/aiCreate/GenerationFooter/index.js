import {useIsKeyboardVisible} from '../../../../hooks/useIsKeyboardVisible';
import Banner from '../../../common/Banner';
import Button from '../../../common/Button';
import DraftActions from '../DraftActions';

/**
 * The Generate button, or DraftActions once there is a `draft`. It collapses to
 * one button while the keyboard is visible.
 */
const GenerationFooter = ({
  draft,
  moodText,
  errorMessage,
  canGenerate,
  isGenerating,
  onGenerate,
}) => {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isErrorVisible = errorMessage && canGenerate && !isKeyboardVisible;
  const isRepeatedMood = draft?.promptText === moodText;
  const generateProps = {
    icon: isRepeatedMood ? 'refresh' : 'creation',
    label: isRepeatedMood ? 'Regenerate' : 'Generate',
    disabled: !canGenerate,
    isBusy: isGenerating,
    onPress: onGenerate,
  };
  return (
    <>
      {isErrorVisible && <Banner title={errorMessage} />}
      {draft ? (
        <DraftActions
          draft={draft}
          generateProps={generateProps}
          isCollapsed={isKeyboardVisible}
        />
      ) : (
        <Button {...generateProps} />
      )}
    </>
  );
};

export default GenerationFooter;
