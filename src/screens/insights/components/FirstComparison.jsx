import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import Caption from '../../../components/common/Caption';
import { ROUTES } from '../../../constants/routes';
import ComparisonCard from './ComparisonCard';
import MissingDataCard from './MissingDataCard';

/** Sleep against mood is the first comparison, so the action adds whichever has fewer days. */
function getEmptyAction({ mood, sleep }) {
  return mood.dayCount < sleep.dayCount
    ? { label: 'Add', accessibleName: 'Add a mood', routeName: ROUTES.mood }
    : { label: 'Add', accessibleName: 'Add a night', routeName: ROUTES.sleep };
}

const FirstComparison = ({ comparison, metrics }) =>
  comparison ? (
    <>
      <ComparisonCard comparison={comparison} />
      <Caption className="-my-1 px-1">These are patterns, not causes.</Caption>
    </>
  ) : (
    <MissingDataCard
      title="Patterns"
      icon={faChartSimple}
      tone="violet"
      action={getEmptyAction(metrics)}
    />
  );

export default FirstComparison;
