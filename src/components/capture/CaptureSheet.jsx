import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import SegmentedControl from '../common/SegmentedControl';
import SheetPanel from '../common/SheetPanel';
import MoodCapture from './MoodCapture';
import TextCapture from './TextCapture';

const SEGMENT_DRAFT_ID = 'captureSegment';
const SEGMENTS = [
  { value: 'thought', label: 'Thought' },
  { value: 'task', label: 'Task' },
  { value: 'mood', label: 'Mood' },
];

const CaptureSheet = ({ onClose }) => {
  const { drafts } = useRuntime().stores;
  const [segment, setSegment] = useState(
    () => drafts.getDraft(SEGMENT_DRAFT_ID)?.segment ?? 'thought',
  );

  const handleSegmentChange = nextSegment => {
    setSegment(nextSegment);
    drafts.updateDraft(SEGMENT_DRAFT_ID, { segment: nextSegment });
  };

  return (
    <SheetPanel label="Quick Capture" onClose={onClose}>
      <SegmentedControl
        label="What to capture"
        options={SEGMENTS}
        value={segment}
        onChange={handleSegmentChange}
      />
      {segment === 'mood' ? (
        <MoodCapture onSaved={onClose} />
      ) : (
        <TextCapture segment={segment} onSaved={onClose} />
      )}
    </SheetPanel>
  );
};

export default CaptureSheet;
