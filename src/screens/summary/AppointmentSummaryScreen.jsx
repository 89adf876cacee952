import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { useState } from 'react';
import { shareSummary } from '../../actions/summaryActions';
import Caption from '../../components/common/Caption';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import Section from '../../components/common/Section';
import SegmentedControl from '../../components/common/SegmentedControl';
import DetailLayout from '../../components/layout/DetailLayout';
import PageScrollView from '../../components/layout/PageScrollView';
import { DISCLAIMER } from '../../constants/messages';
import { TABS } from '../../constants/routes';
import { SUMMARY_TEXT } from '../../constants/summaryText';
import { useRuntime } from '../../context/RuntimeContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSelector } from '../../hooks/useSelector';
import { selectAppointmentSummary } from '../../selectors/summarySelectors';
import MedicationSummaryCard from './components/MedicationSummaryCard';
import WeekSummaryRow from './components/WeekSummaryRow';

const PERIOD_OPTIONS = [
  { value: 30, label: 'Last 30 days' },
  { value: 90, label: 'Last 90 days' },
];

const AppointmentSummaryScreen = () => {
  const openTab = useOpenTab();
  const runtime = useRuntime();
  const [dayCount, setDayCount] = useState(PERIOD_OPTIONS[0].value);
  const [isSharing, setIsSharing] = useState(false);
  const summary = useSelector(selectAppointmentSummary, dayCount);
  const { periodText, medicationSummaries, weeks } = summary;
  const hasContent = medicationSummaries.length > 0 || weeks.length > 0;

  const handleShare = async () => {
    setIsSharing(true);
    try {
      await shareSummary(runtime, summary);
    } catch {
      runtime.stores.toast.showToast("Couldn't share the PDF, try again");
    } finally {
      setIsSharing(false);
    }
  };

  const shareAction = {
    label: isSharing ? 'Preparing…' : 'Share as PDF',
    icon: faArrowUpFromBracket,
    disabled: isSharing,
    onPress: handleShare,
  };

  return (
    <DetailLayout
      title={SUMMARY_TEXT.title}
      primaryAction={hasContent && shareAction}
    >
      <PageScrollView>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
        <Caption className="text-center">{periodText}</Caption>
        {!hasContent && (
          <EmptyState
            icon={faFileLines}
            tone="teal"
            title="Nothing to sum up yet"
            message="Doses, mood, sleep and focus that you log appear here, ready for an appointment."
            action={{
              label: 'Log something',
              variant: 'secondary',
              onPress: () => openTab(TABS.track),
            }}
          />
        )}
        {medicationSummaries.length > 0 && (
          <Section title={SUMMARY_TEXT.medicationsTitle}>
            {medicationSummaries.map(item => (
              <MedicationSummaryCard key={item.medication.id} {...item} />
            ))}
            <Caption className="px-1">{SUMMARY_TEXT.medicationsNote}</Caption>
          </Section>
        )}
        {weeks.length > 0 && (
          <Section title={SUMMARY_TEXT.weeksTitle}>
            <RowGroup>
              {weeks.map(week => (
                <WeekSummaryRow key={week.label} {...week} />
              ))}
            </RowGroup>
            <Caption className="px-1">{SUMMARY_TEXT.weeksNote}</Caption>
          </Section>
        )}
        <Notice>{DISCLAIMER}</Notice>
      </PageScrollView>
    </DetailLayout>
  );
};

export default AppointmentSummaryScreen;
