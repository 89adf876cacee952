import { useMemo } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  NestedReorderableList,
  reorderItems,
} from 'react-native-reorderable-list';
import AddRowButton from '../../../components/common/AddRowButton';
import Card from '../../../components/common/Card';
import Divider from '../../../components/common/Divider';
import Field from '../../../components/fields/Field';
import StepInputRow from '../../../components/fields/StepInputRow';
import { createStepValues } from '../../../domain/routineEditing';
import StepDragHandle from './StepDragHandle';

// Outside the column of handles, a pan scrolls the page or selects text.
const HANDLE_COLUMN_HIT_SLOP = { left: 0, width: 54 };

/** Edits a list of `{ id, text }`. It needs a `ReorderScrollView` above it. */
const RoutineStepsField = ({ value: steps, onChange, error }) => {
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop(HANDLE_COLUMN_HIT_SLOP),
    [],
  );

  const renameStep = (id, text) =>
    onChange(steps.map(step => (step.id === id ? { ...step, text } : step)));

  const handleReorder = ({ from, to }) => {
    onChange(reorderItems(steps, from, to));
    AccessibilityInfo.announceForAccessibility(
      `Now step ${to + 1} of ${steps.length}`,
    );
  };

  const renderStep = ({ item: step, index }) => (
    <>
      <View className="rounded-card bg-surface py-0.5">
        <StepInputRow
          index={index}
          value={step.text}
          onChange={text => renameStep(step.id, text)}
          onRemove={() => onChange(steps.filter(other => other !== step))}
          leadingControl={
            <StepDragHandle
              text={step.text}
              index={index}
              stepCount={steps.length}
              onMove={to => handleReorder({ from: index, to })}
            />
          }
        />
      </View>
      <Divider />
    </>
  );

  return (
    <Field
      label="Steps"
      hint={steps.length > 1 && 'Hold a handle, then drag to reorder.'}
      error={error}
    >
      <Card className="py-1">
        <NestedReorderableList
          data={steps}
          keyExtractor={step => step.id}
          renderItem={renderStep}
          onReorder={handleReorder}
          panGesture={panGesture}
          scrollEnabled={false}
          initialNumToRender={steps.length}
          keyboardShouldPersistTaps="handled"
        />
        <AddRowButton
          label="Add a step"
          onPress={() => onChange([...steps, createStepValues('')])}
        />
      </Card>
    </Field>
  );
};

export default RoutineStepsField;
