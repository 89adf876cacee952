import { useNavigation } from '@react-navigation/native';
import RowGroup from '../../../components/common/RowGroup';
import Section from '../../../components/common/Section';
import { ROUTES } from '../../../constants/routes';
import { useSelector } from '../../../hooks/useSelector';
import { selectRecentSessions } from '../../../selectors/focusSelectors';
import FocusSessionRow from './FocusSessionRow';

const RecentSessionsSection = () => {
  const navigation = useNavigation();
  const sessions = useSelector(selectRecentSessions);

  if (sessions.length === 0) {
    return null;
  }
  return (
    <Section
      title="Recent"
      action={{
        label: 'See all',
        accessibleName: 'See all focus sessions',
        onPress: () => navigation.navigate(ROUTES.focusHistory),
      }}
    >
      <RowGroup>
        {sessions.map(session => (
          <FocusSessionRow key={session.id} record={session} isDateVisible />
        ))}
      </RowGroup>
    </Section>
  );
};

export default RecentSessionsSection;
