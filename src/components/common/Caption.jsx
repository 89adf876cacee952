import AppText from './AppText';

const Caption = textProps => (
  <AppText variant="caption" color="foregroundMuted" {...textProps} />
);

export default Caption;
