import DetailLayout from '../../components/layout/DetailLayout';

const TimerScreen = () => <DetailLayout title="Timer" />;

export default TimerScreen;
