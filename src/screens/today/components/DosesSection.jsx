import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import RowGroup from '../../../components/common/RowGroup';
import Section from '../../../components/common/Section';
import { ROUTES } from '../../../constants/routes';
import { getSlotKey } from '../../../domain/doseSlots';
import { useSelector } from '../../../hooks/useSelector';
import { selectTodayDoses } from '../../../selectors/doseSelectors';
import TodayDoseRow from '../../medications/components/TodayDoseRow';

function getDoseKey(dose) {
  return dose.log?.scheduledTime === null
    ? dose.log.id
    : `${dose.medication.id}/${getSlotKey(dose)}`;
}

const DosesSection = () => {
  const navigation = useNavigation();
  const doses = useSelector(selectTodayDoses);
  const handleOpenMedications = useCallback(
    () => navigation.navigate(ROUTES.medications),
    [navigation],
  );

  if (doses.length === 0) {
    return null;
  }
  return (
    <Section
      title="Doses"
      action={{
        label: 'This week',
        accessibleName: "This week's doses",
        onPress: handleOpenMedications,
      }}
    >
      <RowGroup>
        {doses.map(dose => (
          <TodayDoseRow
            key={getDoseKey(dose)}
            {...dose}
            onPress={handleOpenMedications}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default DosesSection;
