import DetailLayout from '../../components/layout/DetailLayout';

const HabitEditorScreen = () => <DetailLayout title="HabitEditor" />;

export default HabitEditorScreen;
