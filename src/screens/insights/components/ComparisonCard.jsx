import BarList from '../../../components/charts/BarList';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { formatCount, joinDetails } from '../../../utils/textFormat';

/** Joins each number to its unit with a no-break space. */
function bindUnits(text) {
  return text.replace(/(\d) (h|min)\b/g, '$1\u00a0$2');
}

const ComparisonCard = ({ comparison: { sentence, groups, scale } }) => (
  <Card tone="violet" className="gap-2.5 p-4">
    <AppText variant="bodyBold">{bindUnits(sentence)}</AppText>
    <BarList
      rows={groups.map(({ label, dayCount, mean, text }, index) => ({
        label: joinDetails(label, formatCount(dayCount, 'day')),
        valueText: text,
        ratio: mean / scale,
        isMuted: index > 0,
      }))}
    />
  </Card>
);

export default ComparisonCard;
