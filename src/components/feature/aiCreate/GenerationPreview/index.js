import DraftPreview from '../DraftPreview';
import EmptyPreview from '../EmptyPreview';
import PendingPreview from '../PendingPreview';

/** The preview card for `drafts`, the result of `useSceneDrafts`. */
const GenerationPreview = ({drafts, isCompact}) => {
  if (drafts.isGenerating) {
    return <PendingPreview onCancel={drafts.cancelRequest} />;
  }
  if (!drafts.draft) {
    return <EmptyPreview />;
  }
  return <DraftPreview draft={drafts.draft} isCompact={isCompact} />;
};

export default GenerationPreview;
