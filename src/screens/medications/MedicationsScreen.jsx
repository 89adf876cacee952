import { faCapsules } from '@fortawesome/free-solid-svg-icons/faCapsules';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/common/EmptyState';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Section from '../../components/common/Section';
import DetailLayout from '../../components/layout/DetailLayout';
import PageScrollView from '../../components/layout/PageScrollView';
import { ROUTES } from '../../constants/routes';
import { isAsNeeded } from '../../domain/doseSlots';
import { useSelector } from '../../hooks/useSelector';
import { selectMedications } from '../../selectors/medicationSelectors';
import { groupBy } from '../../utils/arrays';
import AdherenceCard from './components/AdherenceCard';
import MedicationCard from './components/MedicationCard';

function getGroupKey(medication) {
  if (!medication.active) {
    return 'paused';
  }
  return isAsNeeded(medication) ? 'asNeeded' : 'scheduled';
}

const MedicationsScreen = () => {
  const navigation = useNavigation();
  const medications = useSelector(selectMedications);
  const groups = groupBy(medications, getGroupKey);

  const handleAdd = () => navigation.navigate(ROUTES.medicationEditor);

  const renderCards = groupKey =>
    groups
      .get(groupKey)
      ?.map(medication => (
        <MedicationCard key={medication.id} medication={medication} />
      ));

  return (
    <DetailLayout
      title="Meds"
      headerAction={{
        label: 'New',
        accessibleName: 'New medication',
        onPress: handleAdd,
      }}
    >
      <PageScrollView>
        {medications.length === 0 && (
          <EmptyState
            icon={faCapsules}
            tone="teal"
            title="Did I take it?"
            message="Log a dose in one tap and always know."
            action={{ label: 'Add a medication', onPress: handleAdd }}
          />
        )}
        {!medications.every(isAsNeeded) && <AdherenceCard />}
        {renderCards('scheduled')}
        {groups.has('asNeeded') && (
          <Section title="As needed">{renderCards('asNeeded')}</Section>
        )}
        {groups.has('paused') && (
          <Section title="Paused">{renderCards('paused')}</Section>
        )}
        <RowGroup>
          <ListRow
            title="Dose history"
            leading={<IconDisc icon={faClockRotateLeft} tone="teal" />}
            onPress={() => navigation.navigate(ROUTES.doseHistory)}
          />
          <ListRow
            title="Appointment summary"
            leading={<IconDisc icon={faFileLines} tone="teal" />}
            onPress={() => navigation.navigate(ROUTES.appointmentSummary)}
          />
        </RowGroup>
      </PageScrollView>
    </DetailLayout>
  );
};

export default MedicationsScreen;
