import Logo from '../../components/artwork/Logo';
import MessageLayout from '../../components/layout/MessageLayout';

const UpdateRequiredScreen = () => (
  <MessageLayout
    artwork={<Logo size={88} />}
    title="Amble needs an update"
    message="Your data was saved by a newer version of Amble. It is untouched, and will open once you update the app."
  />
);

export default UpdateRequiredScreen;
