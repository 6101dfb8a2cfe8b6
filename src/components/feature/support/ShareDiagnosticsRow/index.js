import {useMutation} from '@tanstack/react-query';
import {useServices} from '../../../../context/RuntimeContext';
import {showToast} from '../../../../utils/toast';
import ListRow from '../../../common/ListRow';
import {describeBuild} from '../buildDescription';

const formatReport = logEntries =>
  [describeBuild(), `Recent errors: ${logEntries.length}`, ...logEntries].join(
    '\n',
  );

const ShareDiagnosticsRow = () => {
  const {logger, shareSheet} = useServices();
  const {mutate: shareReport, isPending} = useMutation({
    mutationKey: ['shareDiagnostics'],
    mutationFn: async () =>
      shareSheet.shareText(formatReport(await logger.readLog())),
    onError: () => showToast("Couldn't share the diagnostics. Try again."),
  });

  return (
    <ListRow
      icon="share-variant"
      title="Share diagnostics"
      subtitle="A list of recent errors, with no sound, moods or receipts."
      aria-label="Share diagnostics"
      disabled={isPending}
      onPress={() => shareReport()}
    />
  );
};

export default ShareDiagnosticsRow;
