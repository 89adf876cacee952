import {
  dismissAbsence,
  resolveAbsence,
} from '../../../actions/absenceActions';
import PromptCard from '../../../components/common/PromptCard';
import { useAction } from '../../../hooks/useAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectAbsenceChanges } from '../../../selectors/absenceSelectors';

function formatOffer({ hasPastDueTasks, hasHabitMisses }) {
  const offers = [
    hasPastDueTasks && 'clear the old due dates',
    hasHabitMisses && 'treat your time away as a pause',
  ];
  return `Nothing to catch up on. We can ${offers.filter(Boolean).join(' and ')}.`;
}

const WelcomeBackCard = () => {
  const changes = useSelector(selectAbsenceChanges);
  const acceptOffer = useAction(resolveAbsence, 'All clear. Go gently.');
  const declineOffer = useAction(dismissAbsence);

  if (!changes) {
    return null;
  }
  return (
    <PromptCard
      tone="amber"
      title="Welcome back"
      message={formatOffer(changes)}
      action={{ label: 'Start light', onPress: () => acceptOffer() }}
      dismissAction={{ label: 'Leave as is', onPress: () => declineOffer() }}
    />
  );
};

export default WelcomeBackCard;
