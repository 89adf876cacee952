import { faFeatherPointed } from '@fortawesome/free-solid-svg-icons/faFeatherPointed';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { View } from 'react-native';
import {
  convertThoughtToJournalEntry,
  convertThoughtToTask,
} from '../../../actions/brainDumpActions';
import Button from '../../../components/common/Button';
import { useRowAction } from '../../../hooks/useRowAction';

const ConvertButtons = ({ item }) => {
  const convertToTask = useRowAction(convertThoughtToTask, 'Added to Tasks');
  const convertToEntry = useRowAction(
    convertThoughtToJournalEntry,
    'Added to Journal',
  );

  return (
    <View className="flex-row flex-wrap gap-2 pb-1.5">
      <Button
        variant="secondary"
        size="small"
        icon={faListCheck}
        label="To task"
        className="grow"
        onPress={() => convertToTask(item)}
      />
      <Button
        variant="secondary"
        size="small"
        icon={faFeatherPointed}
        label="To journal"
        className="grow"
        onPress={() => convertToEntry(item)}
      />
    </View>
  );
};

export default ConvertButtons;
