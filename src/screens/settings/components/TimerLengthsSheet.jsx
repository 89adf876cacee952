import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { View } from 'react-native';
import { updateSettings } from '../../../actions/settingsActions';
import Button from '../../../components/common/Button';
import Divider from '../../../components/common/Divider';
import SheetPanel from '../../../components/common/SheetPanel';
import Stepper from '../../../components/fields/Stepper';
import {
  BREAK_STEPPER_PROPS,
  FOCUS_STEPPER_PROPS,
} from '../../../constants/timerSteppers';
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
              {...FOCUS_STEPPER_PROPS}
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
              {...BREAK_STEPPER_PROPS}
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
