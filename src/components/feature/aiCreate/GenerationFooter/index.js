import {useIsKeyboardVisible} from '../../../../hooks/useIsKeyboardVisible';
import Banner from '../../../common/Banner';
import Button from '../../../common/Button';
import DraftActions from '../DraftActions';

/**
 * Generate alone until there is a `draft`, then the draft's actions. Above the
 * keyboard it is one button, which leaves the height to the mood field.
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
