import DetailLayout from '../../components/layout/DetailLayout';

const SettingsScreen = () => <DetailLayout title="Settings" />;

export default SettingsScreen;
