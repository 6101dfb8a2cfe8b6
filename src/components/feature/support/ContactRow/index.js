import {useMutation} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useServices} from '../../../../context/RuntimeContext';
import {selectInstallId} from '../../../../stores/selectors/purchase';
import {showToast} from '../../../../utils/toast';
import Card from '../../../common/Card';
import ListRow from '../../../common/ListRow';
import {describeBuild} from '../buildDescription';

// RFC 6068 requires CRLF for a line break in a mailto body.
function createMailUrl(emailAddress, installId) {
  const body = ['', '', describeBuild(), `Support code: ${installId}`];
  return `mailto:${emailAddress}?subject=Emberbeat&body=${encodeURIComponent(body.join('\r\n'))}`;
}

/** A card that starts an email to support. Renders nothing in a build without the address. */
const ContactRow = () => {
  const {support} = useServices();
  const {emailAddress} = support;
  const installId = useSelector(selectInstallId);
  const {mutate: openMailApp} = useMutation({
    mutationKey: ['openMailApp'],
    mutationFn: () => support.openUrl(createMailUrl(emailAddress, installId)),
    onError: () =>
      showToast(`Couldn't open an email app. Write to ${emailAddress}.`),
  });

  if (!emailAddress) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="email"
        title="Contact us"
        subtitle={emailAddress}
        aria-label={`Contact us, ${emailAddress}`}
        onPress={() => openMailApp()}
      />
    </Card>
  );
};

export default ContactRow;
