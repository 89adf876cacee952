import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { useSelector } from '../../../hooks/useSelector';
import { selectAreSetupHintsVisible } from '../../../selectors/setupHintSelectors';
import {
  selectHasTasks,
  selectOpenTasks,
} from '../../../selectors/taskSelectors';

const NoSuggestionsCard = ({ onOpenTasks }) => {
  const navigation = useNavigation();
  const hasTasks = useSelector(selectHasTasks);
  const hasOpenTasks = useSelector(selectOpenTasks).length > 0;
  const areHintsVisible = useSelector(selectAreSetupHintsVisible);

  const handleAdd = () => navigation.navigate(ROUTES.taskEditor);

  if (!hasTasks && areHintsVisible) {
    return (
      <EmptyState
        icon={faLeaf}
        title="A clear day"
        message="One small thing is plenty to start with."
        action={{ label: 'Add your first task', onPress: handleAdd }}
      />
    );
  }
  const rowProps = hasOpenTasks
    ? {
        title: 'Resting is fine too',
        subtitle: 'Your open tasks take more energy. They can wait.',
        onPress: onOpenTasks,
      }
    : {
        title: 'Your list is clear',
        subtitle: 'Add a task whenever you like',
        onPress: handleAdd,
      };
  return (
    <Card>
      <ListRow leading={<IconDisc icon={faLeaf} />} {...rowProps} />
    </Card>
  );
};

export default NoSuggestionsCard;
