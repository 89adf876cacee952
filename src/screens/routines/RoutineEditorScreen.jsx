import DetailLayout from '../../components/layout/DetailLayout';

const RoutineEditorScreen = () => <DetailLayout title="RoutineEditor" />;

export default RoutineEditorScreen;
