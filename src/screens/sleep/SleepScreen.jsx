import DetailLayout from '../../components/layout/DetailLayout';

const SleepScreen = () => <DetailLayout title="Sleep" />;

export default SleepScreen;
