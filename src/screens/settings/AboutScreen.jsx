import DetailLayout from '../../components/layout/DetailLayout';

const AboutScreen = () => <DetailLayout title="About" />;

export default AboutScreen;
