import DetailLayout from '../../components/layout/DetailLayout';

const HabitsScreen = () => <DetailLayout title="Habits" />;

export default HabitsScreen;
