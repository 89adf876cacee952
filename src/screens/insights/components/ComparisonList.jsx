import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Caption from '../../../components/common/Caption';
import { ROUTES } from '../../../constants/routes';
import ComparisonCard from './ComparisonCard';
import MissingDataCard from './MissingDataCard';

const COLLAPSED_COUNT = 3;

/** Sleep against mood is the first comparison, so the action adds whichever has fewer days. */
function getEmptyAction({ mood, sleep }) {
  return mood.dayCount < sleep.dayCount
    ? { label: 'Add', accessibleName: 'Add a mood', routeName: ROUTES.mood }
    : { label: 'Add', accessibleName: 'Add a night', routeName: ROUTES.sleep };
}

const ComparisonList = ({ comparisons, metrics }) => {
  const [isExpanded, setIsExpanded] = useState(false);

  if (comparisons.length === 0) {
    return (
      <MissingDataCard
        title="Patterns"
        icon={faChartSimple}
        tone="violet"
        action={getEmptyAction(metrics)}
      />
    );
  }
  const visibleComparisons = isExpanded
    ? comparisons
    : comparisons.slice(0, COLLAPSED_COUNT);
  return (
    <>
      {visibleComparisons.map(comparison => (
        <ComparisonCard key={comparison.sentence} comparison={comparison} />
      ))}
      <View className="-my-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-1">
        <Caption className="shrink">These are patterns, not causes.</Caption>
        {comparisons.length > COLLAPSED_COUNT && (
          <Button
            variant="text"
            label={isExpanded ? 'Show less' : 'Show more'}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </>
  );
};

export default ComparisonList;
