import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import MedicationIcon from '../../medications/components/MedicationIcon';

const MedicationSummaryCard = ({
  medication,
  scheduleText,
  doseCounts,
  details,
}) => {
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <MedicationIcon medication={medication} />}
        <View className="flex-1">
          <AppText role="heading" aria-level={3} variant="bodyMedium">
            {medication.name}
          </AppText>
          <Caption>{scheduleText}</Caption>
        </View>
      </View>
      {doseCounts.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {doseCounts.map(({ label, count }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${count}`}
              className="min-w-[26%] grow rounded-field bg-teal-tint px-3 py-2"
            >
              <AppText variant="subtitle">{count}</AppText>
              <Caption color="teal">{label}</Caption>
            </View>
          ))}
        </View>
      )}
      {details.map(({ label, lines }) => (
        <View key={label} className="gap-0.5">
          <Caption variant="captionBold">{label}</Caption>
          {lines.map((line, index) => (
            <AppText key={index} variant="secondary">
              {line}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
};

export default MedicationSummaryCard;
