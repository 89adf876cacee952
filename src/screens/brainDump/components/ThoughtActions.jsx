import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { View } from 'react-native';
import {
  archiveThought,
  deleteThought,
  restoreThought,
} from '../../../actions/brainDumpActions';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import { useRowAction } from '../../../hooks/useRowAction';

const ThoughtActions = ({ item }) => {
  const archiveItem = useRowAction(archiveThought, 'Thought archived');
  const restoreItem = useRowAction(restoreThought, 'Back in your inbox');
  const deleteItem = useRowAction(deleteThought, 'Thought deleted');

  return (
    <View className="-mr-3 grow flex-row justify-end">
      {item.state === 'archived' && (
        <Button
          variant="text"
          label="Restore"
          onPress={() => restoreItem(item)}
        />
      )}
      {item.state === 'inbox' && (
        <IconButton
          variant="plain"
          icon={faBoxArchive}
          label="Archive"
          onPress={() => archiveItem(item)}
        />
      )}
      <IconButton
        variant="plain"
        icon={faTrashCan}
        label="Delete"
        onPress={() => deleteItem(item)}
      />
    </View>
  );
};

export default ThoughtActions;
