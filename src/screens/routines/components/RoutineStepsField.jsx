import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  NestedReorderableList,
  reorderItems,
} from 'react-native-reorderable-list';
import AddRowButton from '../../../components/common/AddRowButton';
import Card from '../../../components/common/Card';
import Field from '../../../components/fields/Field';
import StepInputRow from '../../../components/fields/StepInputRow';
import { createStepValues } from '../../../domain/routineEditing';
import ReorderableRow from './ReorderableRow';
import StepDragHandle from './StepDragHandle';

// Outside the column of handles, a pan scrolls the page or selects text.
const HANDLE_COLUMN_HIT_SLOP = { left: 0, width: 54 };
// The tint marks the dragged row, in place of the default fade and scale.
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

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
    <ReorderableRow>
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
    </ReorderableRow>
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
          cellAnimations={CELL_ANIMATIONS}
          shouldUpdateActiveItem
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
