import {useSelector} from 'react-redux';
import {selectSessionSummary} from '../../../../stores/selectors/sessionSummary';
import Banner from '../../../common/Banner';

const SessionNotice = () => {
  const {icon, notice} = useSelector(selectSessionSummary);
  return notice ? <Banner variant="info" icon={icon} {...notice} /> : null;
};

export default SessionNotice;
