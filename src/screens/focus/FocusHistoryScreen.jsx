import DetailLayout from '../../components/layout/DetailLayout';

const FocusHistoryScreen = () => <DetailLayout title="FocusHistory" />;

export default FocusHistoryScreen;
