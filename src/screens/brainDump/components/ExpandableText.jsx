import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';

const COLLAPSE_THRESHOLD = 320;
const COLLAPSED_LINE_COUNT = 5;

const ExpandableText = ({ text }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > COLLAPSE_THRESHOLD;

  return (
    <>
      <AppText
        variant="bodyMedium"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <Button
          variant="text"
          label={isExpanded ? 'Show less' : 'Show all'}
          className="-ml-1 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
};

export default ExpandableText;
