import DetailLayout from '../../components/layout/DetailLayout';

const DoseHistoryScreen = () => <DetailLayout title="DoseHistory" />;

export default DoseHistoryScreen;
