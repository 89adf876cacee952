import DetailLayout from '../../components/layout/DetailLayout';

const RoutinesScreen = () => <DetailLayout title="Routines" />;

export default RoutinesScreen;
