import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import Chip from '../../../common/Chip';
import IconButton from '../../../common/IconButton';

/** A header's button. With large text it is only an icon, so that the title fits. */
const CreateButton = buttonProps =>
  useIsLargeText() ? (
    <IconButton {...buttonProps} />
  ) : (
    <Chip {...buttonProps} />
  );

export default CreateButton;
