import { View } from 'react-native';

/** Fills `ratio`, from 0 to 1, of its parent's width. */
const HorizontalBar = ({ ratio, isMuted }) => (
  <View
    className={`h-2.5 min-w-2.5 rounded-full bg-violet ${isMuted ? 'opacity-50' : 'opacity-100'}`}
    style={{ width: `${ratio * 100}%` }}
  />
);

export default HorizontalBar;
