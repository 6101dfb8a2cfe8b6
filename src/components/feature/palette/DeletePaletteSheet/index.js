import {useDispatch} from 'react-redux';
import {deletePalette} from '../../../../stores/slices/palettes';
import ConfirmSheet from '../../../common/ConfirmSheet';

const DeletePaletteSheet = ({palette, onClose}) => {
  const dispatch = useDispatch();

  const confirmDeletion = () => {
    dispatch(deletePalette(palette.id));
    onClose();
  };

  return (
    <ConfirmSheet
      title="Delete this palette?"
      description={`Anything that uses “${palette.name}” goes back to its usual colours.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
};

export default DeletePaletteSheet;
