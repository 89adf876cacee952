import { View } from 'react-native';
import MoodFace from '../artwork/MoodFace';
import AppText from '../common/AppText';
import { getValueY } from './chartGeometry';

/** Labels each tick with `formatTick`, or with its mood face when `hasFaces` is set. */
const ValueAxis = ({ ticks, formatTick, hasFaces }) => (
  <View aria-hidden className="w-10">
    {ticks.map(tick => (
      <View
        key={tick}
        className="absolute inset-x-0 -mt-2.5 h-5 justify-center"
        style={{ top: getValueY(tick, ticks) }}
      >
        {hasFaces ? (
          <MoodFace score={tick} size={20} />
        ) : (
          <AppText
            variant="cellRegular"
            color="foregroundMuted"
            numberOfLines={1}
          >
            {formatTick(tick)}
          </AppText>
        )}
      </View>
    ))}
  </View>
);

export default ValueAxis;
