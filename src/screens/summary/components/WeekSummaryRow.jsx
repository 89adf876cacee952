import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Icon from '../../../components/common/Icon';
import { SUMMARY_TEXT } from '../../../constants/summaryText';
import { joinLabels } from '../../../utils/textFormat';

const COLUMN_ICONS = {
  Mood: { icon: faFaceSmile, color: 'violet' },
  Sleep: { icon: faMoon, color: 'indigo' },
  Focus: { icon: faHourglassHalf, color: 'accent' },
};

const WeekSummaryRow = ({ label, values }) => {
  const { weekColumns, missingValue } = SUMMARY_TEXT;
  const valueLabels = weekColumns.map(
    (column, index) => `${column} ${values[index] ?? 'not logged'}`,
  );

  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels(label, ...valueLabels)}
      className="gap-1.5 px-4 py-3"
    >
      <AppText variant="label">{label}</AppText>
      <View className="flex-row flex-wrap gap-y-1.5">
        {weekColumns.map((column, index) => (
          <View key={column} className="min-w-[33%] pr-2">
            <View className="flex-row items-center gap-1.5">
              <Icon {...COLUMN_ICONS[column]} size={12} />
              <Caption>{column}</Caption>
            </View>
            <AppText variant="secondary">
              {values[index] ?? missingValue}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

export default WeekSummaryRow;
