import DetailLayout from '../../components/layout/DetailLayout';

const AppointmentSummaryScreen = () => (
  <DetailLayout title="AppointmentSummary" />
);

export default AppointmentSummaryScreen;
