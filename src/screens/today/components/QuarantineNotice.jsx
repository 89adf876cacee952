import { updateSettings } from '../../../actions/settingsActions';
import PromptCard from '../../../components/common/PromptCard';
import { useAction } from '../../../hooks/useAction';
import { useSelector } from '../../../hooks/useSelector';
import { useSetting } from '../../../hooks/useSetting';
import { useSheet } from '../../../hooks/useSheet';
import { selectQuarantineCount } from '../../../selectors/backupSelectors';
import ExportSheet from '../../settings/components/ExportSheet';
import { QUARANTINE_TEXT } from '../../settings/settingsText';

const QuarantineNotice = () => {
  const quarantineCount = useSelector(selectQuarantineCount);
  const acknowledgedCount = useSetting('acknowledgedQuarantineCount');
  const openSheet = useSheet();
  const saveSettings = useAction(updateSettings);

  if (quarantineCount <= acknowledgedCount) {
    return null;
  }
  return (
    <PromptCard
      tone="amber"
      {...QUARANTINE_TEXT}
      action={{
        label: 'Export all data',
        onPress: () => openSheet(ExportSheet),
      }}
      dismissAction={{
        label: 'Got it',
        onPress: () =>
          saveSettings({ acknowledgedQuarantineCount: quarantineCount }),
      }}
    />
  );
};

export default QuarantineNotice;
