import { memo } from 'react';
import { setStepChecked } from '../../../actions/routineActions';
import CheckboxRow from '../../../components/common/CheckboxRow';
import { useAction } from '../../../hooks/useAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsStepChecked } from '../../../selectors/routineSelectors';

const UNLIMITED_LINE_COUNT = 0;

const RunStepRow = ({ step, date }) => {
  const isChecked = useSelector(selectIsStepChecked, step, date);
  const saveCheck = useAction(setStepChecked);
  return (
    <CheckboxRow
      title={step.text}
      titleLineCount={UNLIMITED_LINE_COUNT}
      value={isChecked}
      onChange={value => saveCheck(step, date, value)}
    />
  );
};

export default memo(RunStepRow);
