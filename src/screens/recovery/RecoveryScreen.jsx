import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { removeInvalidRecords } from '../../actions/storageActions';
import Button from '../../components/common/Button';
import IconDisc from '../../components/common/IconDisc';
import Notice from '../../components/common/Notice';
import ProgressBar from '../../components/common/ProgressBar';
import MessageLayout from '../../components/layout/MessageLayout';
import { useAction } from '../../hooks/useAction';
import { useBackupExport } from '../../hooks/useBackupExport';
import { EXPORT_PROGRESS_LABEL, getExportText } from '../settings/exportText';

/** Replaces the navigator after a render error, so it can use no sheet and no toast. */
const RecoveryScreen = ({ onRetry }) => {
  const backupExport = useBackupExport();
  const { status, progress, isOversized, startExport } = backupExport;
  const repairData = useAction(removeInvalidRecords);

  const handleRetry = () => {
    repairData();
    onRetry();
  };

  return (
    <MessageLayout
      artwork={<IconDisc icon={faLeaf} size="large" />}
      title="Let's try that again"
      message="Amble couldn't show that screen. Everything you saved is still on this phone."
    >
      {(status === 'failed' || isOversized) && (
        <Notice tone="amber">{getExportText(backupExport).message}</Notice>
      )}
      {status === 'running' && (
        <ProgressBar label={EXPORT_PROGRESS_LABEL} progress={progress} />
      )}
      <Button label="Back to Today" onPress={handleRetry} />
      <Button
        variant="secondary"
        label="Export all data"
        icon={faArrowUpFromBracket}
        disabled={status === 'running'}
        onPress={startExport}
      />
    </MessageLayout>
  );
};

export default RecoveryScreen;
