import { faCapsules } from '@fortawesome/free-solid-svg-icons/faCapsules';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useNavigation } from '@react-navigation/native';
import { updateSettings } from '../../../actions/settingsActions';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import Section from '../../../components/common/Section';
import { ROUTES } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectPendingSetupHints } from '../../../selectors/setupHintSelectors';

const HINTS = [
  {
    collectionName: 'habits',
    title: 'Start a habit',
    subtitle: 'Off days are built in',
    icon: faSeedling,
    tone: 'accent',
    routeName: ROUTES.habitEditor,
  },
  {
    collectionName: 'routines',
    title: 'Set up a routine',
    subtitle: 'Morning, work or wind-down',
    icon: faMugHot,
    tone: 'amber',
    routeName: ROUTES.routineEditor,
  },
  {
    collectionName: 'medications',
    title: 'Add a medication',
    subtitle: 'See at a glance what you took',
    icon: faCapsules,
    tone: 'teal',
    routeName: ROUTES.medicationEditor,
  },
];

const SetupHintsSection = () => {
  const navigation = useNavigation();
  const hints = useSelector(selectPendingSetupHints, HINTS);
  const saveSettings = useAction(updateSettings);

  if (hints.length === 0) {
    return null;
  }
  return (
    <Section
      title="Whenever you're ready"
      action={{
        label: 'Hide',
        accessibleName: 'Hide hints',
        onPress: () => saveSettings({ setupHintsDismissed: true }),
      }}
    >
      <RowGroup>
        {hints.map(({ title, subtitle, icon, tone, routeName }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconDisc icon={icon} tone={tone} />}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default SetupHintsSection;
