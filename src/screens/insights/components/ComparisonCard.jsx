import BarList from '../../../components/charts/BarList';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { formatCount, joinDetails } from '../../../utils/textFormat';

/** Keeps each number of `sentence` on one line with its unit and with a preceding "vs". */
function insertNoBreakSpaces(sentence) {
  return sentence.replace(/ (h|min)\b/g, '\u00a0$1').replace('vs ', 'vs\u00a0');
}

const ComparisonCard = ({ comparison: { sentence, groups, scale } }) => (
  <Card tone="violet" className="gap-2.5 p-4">
    <AppText variant="bodyBold">{insertNoBreakSpaces(sentence)}</AppText>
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
