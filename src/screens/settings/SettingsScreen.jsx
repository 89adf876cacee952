import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { View } from 'react-native';
import Logo from '../../components/artwork/Logo';
import Caption from '../../components/common/Caption';
import Card from '../../components/common/Card';
import DetailLayout from '../../components/layout/DetailLayout';
import PageScrollView from '../../components/layout/PageScrollView';
import { APP_VERSION } from '../../constants/appVersion';
import { DISCLAIMER } from '../../constants/messages';
import { ROUTES } from '../../constants/routes';
import DataSettingsGroup from './components/DataSettingsGroup';
import DaySettingsGroup from './components/DaySettingsGroup';
import SettingsRow from './components/SettingsRow';

const SettingsScreen = ({ navigation }) => (
  <DetailLayout title="Settings">
    <PageScrollView>
      <DaySettingsGroup />
      <DataSettingsGroup />
      <Card>
        <SettingsRow
          icon={faShieldHalved}
          title="About and privacy"
          subtitle={`Version ${APP_VERSION}`}
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </Card>
      <View className="flex-row items-center gap-3 px-2 pt-2">
        <Logo size={36} />
        <Caption className="flex-1">{DISCLAIMER}</Caption>
      </View>
    </PageScrollView>
  </DetailLayout>
);

export default SettingsScreen;
