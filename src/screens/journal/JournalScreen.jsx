import DetailLayout from '../../components/layout/DetailLayout';

const JournalScreen = () => <DetailLayout title="Journal" />;

export default JournalScreen;
