import DetailLayout from '../../components/layout/DetailLayout';

const MoodEditorScreen = () => <DetailLayout title="MoodEditor" />;

export default MoodEditorScreen;
