import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { useSelector } from '../../../hooks/useSelector';
import { selectAreSetupHintsVisible } from '../../../selectors/setupHintSelectors';
import { selectHasTasks } from '../../../selectors/taskSelectors';
import StartFocusButton from './StartFocusButton';

const NoSuggestionsCard = () => {
  const navigation = useNavigation();
  const hasTasks = useSelector(selectHasTasks);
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
  return (
    <Card>
      <ListRow
        leading={<IconDisc icon={faLeaf} />}
        title="Your list is clear"
        subtitle="Add a task, or just focus"
        onPress={handleAdd}
        trailingControl={<StartFocusButton />}
      />
    </Card>
  );
};

export default NoSuggestionsCard;
