import DetailLayout from '../../components/layout/DetailLayout';

const RemindersScreen = () => <DetailLayout title="Reminders" />;

export default RemindersScreen;
