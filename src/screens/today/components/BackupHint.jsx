import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { updateSettings } from '../../../actions/settingsActions';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import PromptCard from '../../../components/common/PromptCard';
import { ROUTES } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { useSelector } from '../../../hooks/useSelector';
import { useSheet } from '../../../hooks/useSheet';
import {
  selectHasAnyRecord,
  selectIsBackupHintDue,
} from '../../../selectors/backupSelectors';
import ExportSheet from '../../settings/components/ExportSheet';

const BackupHint = () => {
  const navigation = useNavigation();
  const hasAnyRecord = useSelector(selectHasAnyRecord);
  const isHintDue = useSelector(selectIsBackupHintDue);
  const openSheet = useSheet();
  const saveSettings = useAction(updateSettings);

  if (!hasAnyRecord) {
    return (
      <View className="flex-row flex-wrap items-center justify-center">
        <AppText variant="secondary" color="foregroundMuted">
          Used Amble before?
        </AppText>
        <Button
          variant="text"
          label="Restore from a file"
          onPress={() => navigation.navigate(ROUTES.restore)}
        />
      </View>
    );
  }
  if (!isHintDue) {
    return null;
  }
  return (
    <PromptCard
      tone="indigo"
      title="Keep a spare copy?"
      message="What you've saved lately is only on this phone. One file keeps it safe if the phone goes missing."
      action={{
        label: 'Export all data',
        onPress: () => openSheet(ExportSheet),
      }}
      dismissAction={{
        label: 'No thanks',
        onPress: () => saveSettings({ backupHintDismissed: true }),
      }}
    />
  );
};

export default BackupHint;
