import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinLabels } from '../../utils/textFormat';
import AppText from './AppText';
import Caption from './Caption';
import Control from './Control';
import Icon from './Icon';

/**
 * A row of a card. `leading` and `trailing` are decorations inside the pressable
 * body. `leadingControl` and `trailingControl` are separate controls beside it.
 * `trailingLabel` describes `trailing` to screen readers.
 */
const ListRow = ({
  title,
  subtitle,
  value,
  isMuted,
  titleLineCount = 3,
  leading,
  trailing,
  trailingLabel,
  leadingControl,
  trailingControl,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !trailingControl,
  ...controlProps
}) => {
  // With large text, a wide trailing control wraps below the body.
  const bodyClassName = `min-h-14 min-w-0 grow flex-row items-center gap-3 py-2.5 ${useIsLargeText() ? 'basis-44' : 'basis-24'}`;
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className={`max-w-full ${subtitle ? 'grow basis-28' : ''}`}>
          <AppText
            variant="bodyMedium"
            color={isMuted ? 'foregroundMuted' : 'foreground'}
            numberOfLines={titleLineCount}
          >
            {title}
          </AppText>
          {subtitle ? <Caption numberOfLines={4}>{subtitle}</Caption> : null}
        </View>
        {value ? (
          <AppText color="foregroundMuted" className="shrink">
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && (
        <Icon icon={faChevronRight} color="controlOutline" size={13} />
      )}
    </>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4">
      {leadingControl}
      {onPress ? (
        <Control
          label={joinLabels(title, subtitle, value, trailingLabel)}
          onPress={onPress}
          className={bodyClassName}
          {...controlProps}
        >
          {content}
        </Control>
      ) : (
        <View className={bodyClassName}>{content}</View>
      )}
      {trailingControl && (
        <View className="max-w-full flex-row items-center gap-3 py-1.5">
          {trailingControl}
        </View>
      )}
    </View>
  );
};

export default ListRow;
