import {useDispatch} from 'react-redux';
import {deleteUserPalette} from '../../../../stores/thunks/palettes';
import ConfirmSheet from '../../../common/ConfirmSheet';

const DeletePaletteSheet = ({palette, onClose}) => {
  const dispatch = useDispatch();

  const confirmDeletion = () => {
    dispatch(deleteUserPalette(palette));
    onClose();
  };

  return (
    <ConfirmSheet
      title="Delete this palette?"
      description={`Your saved scenes keep “${palette.name}”. Anything else that uses it goes back to its usual colours.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
};

export default DeletePaletteSheet;
