import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faFeatherPointed } from '@fortawesome/free-solid-svg-icons/faFeatherPointed';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { View } from 'react-native';
import {
  archiveThought,
  convertThoughtToJournalEntry,
  convertThoughtToTask,
  deleteThought,
  restoreThought,
} from '../../../actions/brainDumpActions';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Tag from '../../../components/common/Tag';
import { useAction } from '../../../hooks/useAction';

const STATE_TAGS = {
  converted: { label: 'Converted', tone: 'accent' },
  archived: { label: 'Archived', tone: 'indigo' },
};

const ThoughtActions = ({ item }) => {
  const convertToTask = useAction(convertThoughtToTask, 'Added to Tasks');
  const convertToEntry = useAction(
    convertThoughtToJournalEntry,
    'Added to Journal',
  );
  const archiveItem = useAction(archiveThought, 'Thought archived');
  const restoreItem = useAction(restoreThought, 'Back in your inbox');
  const deleteItem = useAction(deleteThought, 'Thought deleted');

  return (
    <View className="-mr-2 flex-row flex-wrap items-center gap-x-2">
      {item.state === 'inbox' ? (
        <>
          <Button
            variant="secondary"
            size="small"
            icon={faListCheck}
            label="To task"
            onPress={() => convertToTask(item)}
          />
          <Button
            variant="secondary"
            size="small"
            icon={faFeatherPointed}
            label="To journal"
            onPress={() => convertToEntry(item)}
          />
        </>
      ) : (
        <Tag {...STATE_TAGS[item.state]} />
      )}
      <View className="grow flex-row justify-end">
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
    </View>
  );
};

export default ThoughtActions;
