import DetailLayout from '../../components/layout/DetailLayout';

const MedicationsScreen = () => <DetailLayout title="Medications" />;

export default MedicationsScreen;
