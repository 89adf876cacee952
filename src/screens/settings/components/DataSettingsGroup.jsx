import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { deleteAllData } from '../../../actions/storageActions';
import { ROUTES } from '../../../constants/routes';
import { useRuntime } from '../../../context/RuntimeContext';
import { useCalendarDate } from '../../../hooks/useClock';
import { useResetToToday } from '../../../hooks/useResetToToday';
import { useSelector } from '../../../hooks/useSelector';
import { useSetting } from '../../../hooks/useSetting';
import { useSheet } from '../../../hooks/useSheet';
import { selectQuarantineCount } from '../../../selectors/backupSelectors';
import { formatLastExport, QUARANTINE_TEXT } from '../settingsText';
import AppLockRow from './AppLockRow';
import DeleteAllSheet from './DeleteAllSheet';
import ExportSheet from './ExportSheet';
import ParagraphRow from './ParagraphRow';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

const DataSettingsGroup = () => {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openSheet = useSheet();
  const resetToToday = useResetToToday();
  const lastExportedAt = useSetting('lastExportedAt');
  const calendarDate = useCalendarDate();
  const quarantineCount = useSelector(selectQuarantineCount);

  const handleDeleteConfirm = async () => {
    const { toast } = runtime.stores;
    try {
      await deleteAllData(runtime);
      toast.showToast('All data deleted');
      resetToToday();
    } catch {
      toast.showToast("Couldn't finish deleting, try again");
    }
  };

  return (
    <SettingsGroup
      title="Your data"
      footer="This phone has the only copy. Export a file now and then to keep your data safe or move it to a new phone."
    >
      <AppLockRow />
      <SettingsRow
        icon={faArrowUpFromBracket}
        title="Export all data"
        subtitle={formatLastExport(lastExportedAt, calendarDate)}
        onPress={() => openSheet(ExportSheet)}
      />
      {quarantineCount > 0 && (
        <ParagraphRow
          icon={faBoxArchive}
          tone="amber"
          title={QUARANTINE_TEXT.title}
          text={QUARANTINE_TEXT.message}
        />
      )}
      <SettingsRow
        icon={faClockRotateLeft}
        title="Restore from a file"
        onPress={() => navigation.navigate(ROUTES.restore)}
      />
      <SettingsRow
        icon={faTrashCan}
        title="Delete all data"
        onPress={() =>
          openSheet(DeleteAllSheet, { onConfirm: handleDeleteConfirm })
        }
      />
    </SettingsGroup>
  );
};

export default DataSettingsGroup;
