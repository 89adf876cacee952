import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import SheetPanel from '../../../components/common/SheetPanel';
import TextField from '../../../components/fields/TextField';

const CONFIRMATION_TEXT = 'DELETE';

const DeleteAllSheet = ({ onConfirm, onClose }) => {
  const [text, setText] = useState('');

  const handleDelete = () => {
    onClose();
    onConfirm();
  };

  return (
    <SheetPanel
      title="Delete all data?"
      message="This removes everything you have saved in Amble, with your settings and reminders. It can't be undone, so export first if you may want it back."
      onClose={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_TEXT} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChange={setText}
      />
      <View className="gap-2">
        <Button
          variant="muted"
          label="Delete everything"
          icon={faTrashCan}
          disabled={text.trim() !== CONFIRMATION_TEXT}
          onPress={handleDelete}
        />
        <Button variant="text" label="Cancel" onPress={onClose} />
      </View>
    </SheetPanel>
  );
};

export default DeleteAllSheet;
