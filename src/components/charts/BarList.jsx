import { View, useWindowDimensions } from 'react-native';
import { useSelector } from '../../hooks/useSelector';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import HorizontalBar from './HorizontalBar';

// The window width that the longest row needs at a font scale of 1.
const MIN_COMPACT_WIDTH = 300;

function selectIsCompact({ locale }, windowWidth) {
  return windowWidth >= MIN_COMPACT_WIDTH * locale.getValue('fontScale');
}

/** Lays `rows` out as three columns, so that every bar has the same origin and scale. */
function renderCompactRows(rows) {
  return (
    <View className="-my-1 flex-row gap-3">
      <View className="max-w-[60%]">
        {rows.map(({ label }) => (
          <Caption key={label} numberOfLines={1} className="py-1">
            {label}
          </Caption>
        ))}
      </View>
      <View className="flex-1 justify-around">
        {rows.map(({ label, ratio, isMuted }) => (
          <HorizontalBar key={label} ratio={ratio} isMuted={isMuted} />
        ))}
      </View>
      <View className="items-end">
        {rows.map(({ label, valueText }) => (
          <AppText key={label} variant="captionBold" className="py-1">
            {valueText}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function renderStackedRows(rows) {
  return rows.map(({ label, valueText, ratio, isMuted }) => (
    <View key={label} className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Caption className="shrink">{label}</Caption>
        <AppText variant="captionBold" className="shrink-0">
          {valueText}
        </AppText>
      </View>
      <HorizontalBar ratio={ratio} isMuted={isMuted} />
    </View>
  ));
}

/** Each row is `{ label, valueText, ratio, isMuted }`, and takes one line where the text fits. */
const BarList = ({ rows }) => {
  const isCompact = useSelector(selectIsCompact, useWindowDimensions().width);

  return (
    <View
      accessible
      role="group"
      aria-label={rows.map(row => `${row.label}: ${row.valueText}`).join('. ')}
      className="gap-2.5"
    >
      {isCompact ? renderCompactRows(rows) : renderStackedRows(rows)}
    </View>
  );
};

export default BarList;
