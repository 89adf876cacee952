import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import Stepper from '../../../components/fields/Stepper';
import { BREAK_STEPPER_PROPS } from '../../../constants/timerSteppers';
import { useSelector } from '../../../hooks/useSelector';
import { useSheet } from '../../../hooks/useSheet';
import { useStartFocus } from '../../../hooks/useStartFocus';
import { selectOpenTask } from '../../../selectors/taskSelectors';
import FocusLengthCard from './FocusLengthCard';
import TaskPickerSheet from './TaskPickerSheet';

const FocusSetup = ({ initialFocusMin, initialBreakMin }) => {
  const openSheet = useSheet();
  const startFocus = useStartFocus();
  const [plannedMin, setPlannedMin] = useState(initialFocusMin);
  const [breakMin, setBreakMin] = useState(initialBreakMin);
  const [taskId, setTaskId] = useState(null);
  const task = useSelector(selectOpenTask, taskId);

  const handleTaskPress = () =>
    openSheet(TaskPickerSheet, {
      value: task?.id ?? null,
      onChange: setTaskId,
    });

  return (
    <>
      <FocusLengthCard value={plannedMin} onChange={setPlannedMin} />
      <RowGroup>
        <ListRow
          title="Break"
          leading={<IconDisc icon={faMugHot} tone="amber" />}
          trailingControl={
            <Stepper
              {...BREAK_STEPPER_PROPS}
              value={breakMin}
              onChange={setBreakMin}
            />
          }
        />
        <ListRow
          title={task?.title ?? 'Link a task'}
          subtitle={task ? 'Linked task' : 'Optional'}
          titleLineCount={2}
          leading={<IconDisc icon={faLink} />}
          onPress={handleTaskPress}
        />
      </RowGroup>
      <View className="-mb-2 mt-1">
        <Button
          label="Start"
          icon={faPlay}
          onPress={() => startFocus({ taskId, plannedMin, breakMin })}
        />
        <View className="flex-row flex-wrap items-center justify-center">
          <AppText variant="secondary" color="foregroundMuted" className="py-2">
            Hard to begin?
          </AppText>
          <Button
            variant="text"
            label="Just one minute"
            onPress={() => startFocus({ taskId, plannedMin: 1, breakMin })}
          />
        </View>
      </View>
    </>
  );
};

export default FocusSetup;
