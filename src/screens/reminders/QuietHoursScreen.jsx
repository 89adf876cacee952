import DetailLayout from '../../components/layout/DetailLayout';

const QuietHoursScreen = () => <DetailLayout title="QuietHours" />;

export default QuietHoursScreen;
