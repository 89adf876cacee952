import DetailLayout from '../../components/layout/DetailLayout';

const JournalEditorScreen = () => <DetailLayout title="JournalEditor" />;

export default JournalEditorScreen;
