import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { memo } from 'react';
import Button from '../../../components/common/Button';
import CheckMark from '../../../components/common/CheckMark';
import Control from '../../../components/common/Control';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { isSlotAhead, isTaken } from '../../../domain/doseSlots';
import { useNowMs, useToday } from '../../../hooks/useClock';
import { useDoseControl } from '../../../hooks/useDoseControl';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet } from '../../../hooks/useSheet';
import { formatDoseDetails } from '../todayDoseText';
import DoseLogSheet from './DoseLogSheet';
import MedicationIcon from './MedicationIcon';

const TodayDoseRow = ({ medication, date, time, dosage, log, onPress }) => {
  const nowMs = useNowMs();
  const today = useToday();
  const locale = useLocale();
  const openSheet = useSheet();
  const controlProps = useDoseControl({
    medication,
    date,
    time,
    isTakenNow: true,
  });
  const title = `${medication.name} ${dosage}`.trim();
  const details = formatDoseDetails({ date, time, log }, nowMs, today, locale);

  return (
    <ListRow
      title={title}
      // The dosage ends the title, so it is never truncated.
      titleLineCount={0}
      subtitle={details}
      leading={<MedicationIcon medication={medication} />}
      onPress={onPress}
      trailingControl={
        log ? (
          <Control
            label={`Change the log of ${title}, ${details}`}
            onPress={() =>
              openSheet(DoseLogSheet, { log, medication, isTakenNow: true })
            }
            className="-mx-[9px] h-11 w-11 items-center justify-center"
          >
            {isTaken(log) ? (
              <CheckMark isChecked />
            ) : (
              <IconDisc icon={faMinus} tone="foregroundMuted" size="small" />
            )}
          </Control>
        ) : (
          <Button
            variant={isSlotAhead({ date, time }, nowMs) ? 'muted' : 'secondary'}
            size="small"
            label="Log"
            accessibleName={`Log ${title}, ${details}`}
            {...controlProps}
          />
        )
      }
    />
  );
};

export default memo(TodayDoseRow);
