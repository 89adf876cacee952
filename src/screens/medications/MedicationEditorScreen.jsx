import DetailLayout from '../../components/layout/DetailLayout';

const MedicationEditorScreen = () => <DetailLayout title="MedicationEditor" />;

export default MedicationEditorScreen;
