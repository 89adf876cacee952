import { useState } from 'react';
import Button from '../../../components/common/Button';
import Section from '../../../components/common/Section';
import ComparisonCard from './ComparisonCard';

// `FirstComparison` makes it three on the screen.
const COLLAPSED_COUNT = 2;

const MoreComparisonsSection = ({ comparisons }) => {
  const [isExpanded, setIsExpanded] = useState(false);

  if (comparisons.length === 0) {
    return null;
  }
  const visibleComparisons = isExpanded
    ? comparisons
    : comparisons.slice(0, COLLAPSED_COUNT);
  return (
    <Section title="More patterns">
      {visibleComparisons.map(comparison => (
        <ComparisonCard key={comparison.sentence} comparison={comparison} />
      ))}
      {comparisons.length > COLLAPSED_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show less' : 'Show more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
};

export default MoreComparisonsSection;
