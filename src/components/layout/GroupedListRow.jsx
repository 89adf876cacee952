import { memo } from 'react';
import { View } from 'react-native';
import Card from '../common/Card';
import Divider from '../common/Divider';

/** One slice of a section's card. The card overflows and is clipped, so its shadow has no seams. */
const GroupedListRow = ({ RowComponent, record, isFirst, isLast }) => (
  <View className={`overflow-hidden px-4 ${isLast ? 'pb-3' : ''}`}>
    <Card
      className={`absolute inset-x-4 ${isFirst ? 'top-0' : '-top-10'} ${isLast ? 'bottom-3' : '-bottom-10'}`}
    />
    {!isFirst && <Divider />}
    <View
      className={`overflow-hidden ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      <RowComponent record={record} />
    </View>
  </View>
);

export default memo(GroupedListRow);
