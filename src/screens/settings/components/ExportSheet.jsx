import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { View } from 'react-native';
import { confirmExport } from '../../../actions/exportActions';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import ProgressBar from '../../../components/common/ProgressBar';
import SheetPanel from '../../../components/common/SheetPanel';
import { useAction } from '../../../hooks/useAction';
import { useBackupExport } from '../../../hooks/useBackupExport';
import { EXPORT_PROGRESS_LABEL, getExportText } from '../exportText';

const ExportSheet = ({ onClose }) => {
  const backupExport = useBackupExport();
  const { status, progress, exportedAt, startExport } = backupExport;
  const saveExportTime = useAction(confirmExport, 'Marked as exported');

  const handleConfirm = () => {
    if (saveExportTime(exportedAt)) {
      onClose();
    }
  };

  return (
    <SheetPanel {...getExportText(backupExport)} onClose={onClose}>
      {status === 'idle' && (
        <Notice>
          The file has no password. Anyone who opens it can read your journal
          and medications.
        </Notice>
      )}
      <View className="gap-2">
        {status === 'running' && (
          <ProgressBar label={EXPORT_PROGRESS_LABEL} progress={progress} />
        )}
        {status === 'idle' && (
          <Button
            label="Export"
            icon={faArrowUpFromBracket}
            onPress={startExport}
          />
        )}
        {status === 'failed' && (
          <Button label="Try again" onPress={startExport} />
        )}
        {status === 'shared' && (
          <>
            <Button label="Yes, it's saved" onPress={handleConfirm} />
            <Button
              variant="secondary"
              label="Export again"
              onPress={startExport}
            />
          </>
        )}
        <Button
          variant="text"
          label={status === 'shared' ? 'Not this time' : 'Cancel'}
          onPress={onClose}
        />
      </View>
    </SheetPanel>
  );
};

export default ExportSheet;
