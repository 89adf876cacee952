import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import NotificationBanners from './NotificationBanners';
import PreviewControls from './PreviewControls';

const MIN_FRAMED_WIDTH = 760;
const PHONE_INSETS = { top: 47, right: 0, bottom: 26, left: 0 };
const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Shows the app in a phone frame in a wide window, and full size in a narrow one. */
const PreviewFrame = ({ options, services, children }) => {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
  const hasInsets = isFramed || options.insets === 'phone';

  return (
    <div className="preview">
      <main className={isFramed ? 'device framed' : 'device'}>
        <SafeAreaInsetsContext.Provider
          value={hasInsets ? PHONE_INSETS : ZERO_INSETS}
        >
          {children}
        </SafeAreaInsetsContext.Provider>
        <NotificationBanners notifier={services.notifier} />
      </main>
      {isFramed && <PreviewControls options={options} />}
    </div>
  );
};

export default PreviewFrame;
