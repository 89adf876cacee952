import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { useSheet } from '../../../hooks/useSheet';
import {
  selectHasAnyRecord,
  selectQuarantineCount,
} from '../../../selectors/backupSelectors';
import { formatInstantTime } from '../../../utils/dateFormat';
import { getCalendarDate } from '../../../utils/dateKeys';
import { formatInteger } from '../../../utils/textFormat';
import { COLLECTION_LABELS, formatDateWithYear } from '../restoreText';
import ExportSheet from './ExportSheet';
import SettingsGroup from './SettingsGroup';

function listCounts({ collections, quarantinedValues }) {
  return [
    ...Object.entries(collections).map(([name, records]) => ({
      label: COLLECTION_LABELS[name],
      count: records.length,
    })),
    { label: 'Unreadable items', count: quarantinedValues.length },
  ].filter(({ count }) => count > 0);
}

const BackupPreview = ({ backup, hasWriteFailed, onChooseFile }) => {
  const { exportedAt } = backup;
  const locale = useLocale();
  const openSheet = useSheet();
  const hasAnyRecord = useSelector(selectHasAnyRecord);
  const quarantineCount = useSelector(selectQuarantineCount);
  const counts = listCounts(backup);

  return (
    <>
      <Card className="py-1.5">
        <ListRow
          leading={<IconDisc icon={faFileLines} />}
          title={
            exportedAt
              ? formatDateWithYear(getCalendarDate(exportedAt))
              : 'Undated backup'
          }
          subtitle={
            exportedAt && `Exported at ${formatInstantTime(exportedAt, locale)}`
          }
          trailingControl={
            <Button
              variant="text"
              label="Change"
              accessibleName="Change file"
              onPress={onChooseFile}
            />
          }
        />
      </Card>
      {hasWriteFailed && (
        <Notice tone="amber">
          Nothing was replaced. Check that this phone has some free space, then
          try again.
        </Notice>
      )}
      {(hasAnyRecord || quarantineCount > 0) && (
        <>
          <Notice>
            Restoring replaces everything that is in Amble now, and can't be
            undone.
          </Notice>
          <Button
            variant="secondary"
            label="Export current data first"
            icon={faArrowUpFromBracket}
            className="mb-2"
            onPress={() => openSheet(ExportSheet)}
          />
        </>
      )}
      <SettingsGroup title="In this file">
        {counts.length === 0 && <ListRow title="Settings only, no records" />}
        {counts.map(({ label, count }) => (
          <ListRow key={label} title={label} value={formatInteger(count)} />
        ))}
      </SettingsGroup>
    </>
  );
};

export default BackupPreview;
