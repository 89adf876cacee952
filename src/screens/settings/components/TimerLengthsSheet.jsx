import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { View } from 'react-native';
import { updateSettings } from '../../../actions/settingsActions';
import Button from '../../../components/common/Button';
import Divider from '../../../components/common/Divider';
import SheetPanel from '../../../components/common/SheetPanel';
import Stepper from '../../../components/fields/Stepper';
import { BREAK_MINUTES, FOCUS_MINUTES } from '../../../constants/limits';
import { useAction } from '../../../hooks/useAction';
import { useSetting } from '../../../hooks/useSetting';
import SettingsRow from './SettingsRow';

const TimerLengthsSheet = ({ onClose }) => {
  const focusMin = useSetting('focusMin');
  const breakMin = useSetting('breakMin');
  const saveSettings = useAction(updateSettings);

  return (
    <SheetPanel
      title="Focus and break"
      message="Each new session starts with these."
      onClose={onClose}
    >
      <View className="-mx-3">
        <SettingsRow
          icon={faHourglassHalf}
          title="Focus"
          trailingControl={
            <Stepper
              label="Focus length"
              unit="min"
              step={5}
              min={FOCUS_MINUTES.min}
              max={FOCUS_MINUTES.max}
              value={focusMin}
              onChange={value => saveSettings({ focusMin: value })}
            />
          }
        />
        <Divider />
        <SettingsRow
          icon={faMugHot}
          title="Break"
          trailingControl={
            <Stepper
              label="Break length"
              unit="min"
              min={BREAK_MINUTES.min}
              max={BREAK_MINUTES.max}
              value={breakMin}
              onChange={value => saveSettings({ breakMin: value })}
            />
          }
        />
      </View>
      <Button label="Done" onPress={onClose} />
    </SheetPanel>
  );
};

export default TimerLengthsSheet;
