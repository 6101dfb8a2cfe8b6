import {useSelector} from 'react-redux';
import {selectIsNoLightResponding} from '../../../../stores/selectors/restore';
import {selectSessionStatus} from '../../../../stores/selectors/session';
import Banner from '../../../common/Banner';

const selectIsPreviewFailing = state =>
  selectSessionStatus(state).previewType !== null &&
  selectIsNoLightResponding(state);

/** A banner for as long as a preview runs and no light responds to it. */
const PreviewWarning = () =>
  useSelector(selectIsPreviewFailing) && (
    <Banner
      icon="lightbulb-alert-outline"
      title="Your lights aren't responding"
      description="Check that they have power."
    />
  );

export default PreviewWarning;
