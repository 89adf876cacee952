import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import Button from './Button';

const DeleteButton = buttonProps => (
  <Button
    variant="muted"
    size="small"
    icon={faTrashCan}
    className="self-center"
    {...buttonProps}
  />
);

export default DeleteButton;
