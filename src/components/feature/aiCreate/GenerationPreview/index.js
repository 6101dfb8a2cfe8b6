import DraftPreview from '../DraftPreview';
import EmptyPreview from '../EmptyPreview';
import PendingPreview from '../PendingPreview';

/** The card for `sceneDrafts`, the result of `useSceneDrafts`. Other props are DraftPreview's. */
const GenerationPreview = ({sceneDrafts, ...draftProps}) => {
  if (sceneDrafts.isGenerating) {
    return <PendingPreview onCancel={sceneDrafts.cancelRequest} />;
  }
  if (!sceneDrafts.draft) {
    return <EmptyPreview />;
  }
  return <DraftPreview draft={sceneDrafts.draft} {...draftProps} />;
};

export default GenerationPreview;
