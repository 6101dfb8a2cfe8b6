import Button from '../Button';
import Sheet from '../Sheet';

/** A confirmation for a destructive action. */
const ConfirmSheet = ({
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}) => (
  <Sheet title={title} description={description} onClose={onClose}>
    <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
    <Button variant="secondary" label={cancelLabel} onPress={onClose} />
  </Sheet>
);

export default ConfirmSheet;
