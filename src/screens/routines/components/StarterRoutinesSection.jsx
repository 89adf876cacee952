import { useNavigation } from '@react-navigation/native';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import Section from '../../../components/common/Section';
import { ROUTES } from '../../../constants/routes';
import { ROUTINE_KIND_DETAILS } from '../../../constants/routineKinds';
import { useSelector } from '../../../hooks/useSelector';
import { selectUnusedRoutineKinds } from '../../../selectors/routineSelectors';

const StarterRoutinesSection = () => {
  const navigation = useNavigation();
  const kinds = useSelector(selectUnusedRoutineKinds);

  if (kinds.length === 0) {
    return null;
  }
  return (
    <Section title="Ideas to start from">
      <RowGroup tone="amber">
        {kinds.map(kind => {
          const { starterName, starterSteps, icon } =
            ROUTINE_KIND_DETAILS[kind];
          return (
            <ListRow
              key={kind}
              title={starterName}
              subtitle={`${starterSteps.length} steps to make your own`}
              leading={<IconDisc icon={icon} tone="amber" isOnTint />}
              onPress={() =>
                navigation.navigate(ROUTES.routineEditor, { kind })
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
};

export default StarterRoutinesSection;
