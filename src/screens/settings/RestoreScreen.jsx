import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faFileCircleQuestion } from '@fortawesome/free-solid-svg-icons/faFileCircleQuestion';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import IconDisc from '../../components/common/IconDisc';
import Notice from '../../components/common/Notice';
import ProgressBar from '../../components/common/ProgressBar';
import DetailLayout from '../../components/layout/DetailLayout';
import MessageLayout from '../../components/layout/MessageLayout';
import PageScrollView from '../../components/layout/PageScrollView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackupRestore } from '../../hooks/useBackupRestore';
import { useResetToToday } from '../../hooks/useResetToToday';
import BackupPreview from './components/BackupPreview';
import { describeRestoreError } from './restoreText';

const RestoreScreen = () => {
  const {
    status,
    progress,
    error,
    backup,
    hasWriteFailed,
    chooseFile,
    replaceData,
  } = useBackupRestore();
  const resetToToday = useResetToToday();
  const refusalMessage = status === 'refused' && describeRestoreError(error);
  useAnnouncement(refusalMessage);

  // A record saved elsewhere in the app during the write would be replaced unseen.
  usePreventRemove(status === 'writing', () => {});

  useEffect(() => {
    if (status === 'restored') {
      resetToToday();
    }
  }, [status, resetToToday]);

  if (status === 'writing' || status === 'restored') {
    return (
      <MessageLayout
        artwork={<IconDisc icon={faClockRotateLeft} size="large" />}
        title="Bringing it all back"
        message="Your current data stays until the whole file is in."
      >
        <ProgressBar label="Restoring your data" progress={progress} />
      </MessageLayout>
    );
  }

  const primaryActions = {
    idle: { label: 'Choose a file', onPress: chooseFile },
    refused: { label: 'Choose another file', onPress: chooseFile },
    previewing: { label: 'Replace my data', onPress: replaceData },
  };

  return (
    <DetailLayout title="Restore" primaryAction={primaryActions[status]}>
      <PageScrollView>
        {status === 'idle' && (
          <>
            <EmptyState
              icon={faClockRotateLeft}
              title="Pick up where you left off"
              message="Choose the amble-backup file that you exported from this phone or another."
            />
            <Notice>
              You'll see what is in the file before anything changes.
            </Notice>
          </>
        )}
        {status === 'validating' && (
          <Card className="p-6">
            <ProgressBar label="Checking the file" progress={progress} />
          </Card>
        )}
        {status === 'refused' && (
          <View role="alert" className="gap-3">
            <EmptyState
              icon={faFileCircleQuestion}
              tone="amber"
              title="This file can't be restored"
              message={refusalMessage}
            />
            <Notice>Nothing on this phone has changed.</Notice>
          </View>
        )}
        {status === 'previewing' && (
          <BackupPreview
            backup={backup}
            hasWriteFailed={hasWriteFailed}
            onChooseFile={chooseFile}
          />
        )}
      </PageScrollView>
    </DetailLayout>
  );
};

export default RestoreScreen;
