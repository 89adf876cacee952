import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFont } from '@fortawesome/free-solid-svg-icons/faFont';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faShapes } from '@fortawesome/free-solid-svg-icons/faShapes';
import { View } from 'react-native';
import Logo from '../../components/artwork/Logo';
import AppText from '../../components/common/AppText';
import Caption from '../../components/common/Caption';
import Notice from '../../components/common/Notice';
import DetailLayout from '../../components/layout/DetailLayout';
import PageScrollView from '../../components/layout/PageScrollView';
import { APP_VERSION } from '../../constants/appVersion';
import { DISCLAIMER } from '../../constants/messages';
import ParagraphRow from './components/ParagraphRow';
import SettingsGroup from './components/SettingsGroup';

const AboutScreen = () => (
  <DetailLayout title="About">
    <PageScrollView>
      <View className="items-center py-2">
        <Logo size={72} />
        <AppText variant="subtitle" className="mt-3">
          Amble
        </AppText>
        <Caption>Version {APP_VERSION}</Caption>
      </View>
      <View className="mb-2">
        <Notice>{DISCLAIMER}</Notice>
      </View>
      <SettingsGroup title="Privacy">
        <ParagraphRow
          icon={faMobileScreen}
          title="Everything stays on this phone"
          text="Amble never connects to the internet, and keeps your data out of cloud backups."
        />
        <ParagraphRow
          icon={faEyeSlash}
          title="No account, ads or tracking"
          text="Nothing about you or how you use Amble is collected."
        />
        <ParagraphRow
          icon={faArrowUpFromBracket}
          title="You decide what leaves"
          text="Your data goes elsewhere only when you export it, share a summary or transfer it to a new phone."
        />
      </SettingsGroup>
      <SettingsGroup title="Credits">
        <ParagraphRow
          icon={faFont}
          title="Reddit Sans"
          text="Typeface © Reddit, Inc., used under the SIL Open Font License 1.1."
        />
        <ParagraphRow
          icon={faShapes}
          title="Font Awesome Free"
          text="Icons © Fonticons, Inc., used under the CC BY 4.0 license."
        />
      </SettingsGroup>
    </PageScrollView>
  </DetailLayout>
);

export default AboutScreen;
