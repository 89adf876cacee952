import DetailLayout from '../../components/layout/DetailLayout';

const SleepEditorScreen = () => <DetailLayout title="SleepEditor" />;

export default SleepEditorScreen;
