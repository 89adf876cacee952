import DetailLayout from '../../components/layout/DetailLayout';

const RestoreScreen = () => <DetailLayout title="Restore" />;

export default RestoreScreen;
