import { ScrollView, View } from 'react-native';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';
import AppText from '../common/AppText';
import Page from './Page';

/** A full screen with centred `artwork`, `title` and `message`, and buttons as `children`. */
const MessageLayout = ({ artwork, title, message, children }) => (
  <Page>
    <ScrollView contentContainerClassName="grow px-4">
      <View className="grow items-center justify-center gap-2 px-2 py-6">
        {artwork}
        <AppText role="heading" variant="title" className="mt-3 text-center">
          {title}
        </AppText>
        <AppText color="foregroundMuted" className="text-center">
          {message}
        </AppText>
      </View>
      <View
        className="gap-2"
        style={{ paddingBottom: useBottomBarLayout().bottomMargin }}
      >
        {children}
      </View>
    </ScrollView>
  </Page>
);

export default MessageLayout;
