import DetailLayout from '../../components/layout/DetailLayout';

const HabitDetailScreen = () => <DetailLayout title="HabitDetail" />;

export default HabitDetailScreen;
