import { ScrollView, View } from 'react-native';
import Landscape from '../../components/artwork/Landscape';
import Logo from '../../components/artwork/Logo';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Page from '../../components/layout/Page';
import { DISCLAIMER } from '../../constants/messages';
import { ROUTES } from '../../constants/routes';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';

const WelcomeScreen = ({ navigation }) => {
  const { bottomMargin } = useBottomBarLayout();
  return (
    <Page>
      <ScrollView contentContainerClassName="grow gap-5 px-4 pt-3">
        <Landscape className="max-h-[340px] min-h-20 grow" />
        <View className="gap-2 px-2">
          <View className="mb-2 flex-row items-center gap-3">
            <Logo size={44} />
            <AppText role="heading" variant="title">
              Amble
            </AppText>
          </View>
          <AppText variant="title">Your day, at your own&nbsp;pace.</AppText>
          <AppText color="foregroundMuted">
            A calm place for focus, habits, mood and meds. No account.
            Everything stays on this phone.
          </AppText>
        </View>
        <Notice>{DISCLAIMER}</Notice>
        <Button
          label="Continue"
          className="mt-auto"
          style={{ marginBottom: bottomMargin }}
          onPress={() => navigation.navigate(ROUTES.notificationRequest)}
        />
      </ScrollView>
    </Page>
  );
};

export default WelcomeScreen;
