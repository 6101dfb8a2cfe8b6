import {useSelector} from 'react-redux';
import {selectIsPreviewFailing} from '../../../../stores/selectors/session';
import Banner from '../../../common/Banner';

const PreviewWarning = () =>
  useSelector(selectIsPreviewFailing) && (
    <Banner
      icon="lightbulb-alert-outline"
      title="Your lights aren't responding"
      description="Check that they have power."
    />
  );

export default PreviewWarning;
