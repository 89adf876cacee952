import { useAnnouncement } from '../../hooks/useAnnouncement';
import Landscape from '../artwork/Landscape';
import AppText from './AppText';

/** The landscape, `title` and `message` that mark a finished activity. It announces `title`. */
const CompletionMessage = ({ title, message, artworkClassName }) => {
  useAnnouncement(title);

  return (
    <>
      <Landscape className={artworkClassName} />
      <AppText role="heading" variant="title" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" className="-mt-2 mb-2 text-center">
        {message}
      </AppText>
    </>
  );
};

export default CompletionMessage;
