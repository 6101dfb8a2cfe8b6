import {useSelector} from 'react-redux';
import {selectSessionStatus} from '../../../../stores/selectors/session';
import {formatCount} from '../../../../utils/text';
import Banner from '../../../common/Banner';

const ICON_NAME = 'lightbulb-alert-outline';

/** Warns that some or all of a preview's lights are not responding. */
const PreviewWarning = () => {
  const {previewType, areWritesRefused, unresponsiveLightIds} =
    useSelector(selectSessionStatus);

  if (previewType === null) {
    return null;
  }
  if (areWritesRefused) {
    return (
      <Banner
        icon={ICON_NAME}
        title="Your lights aren't responding"
        description="Check that they have power."
      />
    );
  }
  return (
    unresponsiveLightIds.length > 0 && (
      <Banner
        icon={ICON_NAME}
        title={`${formatCount(unresponsiveLightIds.length, 'light')} not responding`}
      />
    )
  );
};

export default PreviewWarning;
