import DetailLayout from '../../components/layout/DetailLayout';

const MoodScreen = () => <DetailLayout title="Mood" />;

export default MoodScreen;
