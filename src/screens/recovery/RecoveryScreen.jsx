import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import Button from '../../components/common/Button';
import IconDisc from '../../components/common/IconDisc';
import MessageLayout from '../../components/layout/MessageLayout';

const RecoveryScreen = ({ onRetry }) => (
  <MessageLayout
    artwork={<IconDisc icon={faLeaf} size="large" />}
    title="Let's try that again"
    message="Amble couldn't show that screen. Everything you saved is still on this phone."
  >
    <Button label="Back to Today" onPress={onRetry} />
  </MessageLayout>
);

export default RecoveryScreen;
