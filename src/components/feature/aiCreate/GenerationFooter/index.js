import Banner from '../../../common/Banner';
import Button from '../../../common/Button';
import DraftActions from '../DraftActions';

/** Generate alone until there is a `draft`, then the draft's actions. */
const GenerationFooter = ({
  draft,
  moodText,
  errorMessage,
  canGenerate,
  isGenerating,
  onGenerate,
}) => {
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
      {errorMessage && <Banner title={errorMessage} />}
      {draft ? (
        <DraftActions draft={draft} generateProps={generateProps} />
      ) : (
        <Button {...generateProps} />
      )}
    </>
  );
};

export default GenerationFooter;
