import DetailLayout from '../../components/layout/DetailLayout';

const RoutineRunScreen = () => <DetailLayout title="RoutineRun" />;

export default RoutineRunScreen;
