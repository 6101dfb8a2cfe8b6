import {useSelector} from 'react-redux';
import {selectSessionSummary} from '../../../../stores/selectors/sessionSummary';
import Banner from '../../../common/Banner';

/** Explains silence, a pause or the sleep fade. */
const SessionNotice = () => {
  const {icon, notice} = useSelector(selectSessionSummary);
  return notice ? <Banner variant="info" icon={icon} {...notice} /> : null;
};

export default SessionNotice;
