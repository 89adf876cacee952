import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';
import SectionHeader from '../common/SectionHeader';
import GroupedListRow from './GroupedListRow';
import KeyboardScrollView from './KeyboardScrollView';

function renderScrollView(scrollProps) {
  return <KeyboardScrollView {...scrollProps} />;
}

function flattenSections(sections, hasSeparateCards) {
  return sections.flatMap(section => {
    const rows = section.records.map((record, index) => ({
      key: record.id,
      record,
      isFirst: hasSeparateCards || index === 0,
      isLast: hasSeparateCards || index === section.records.length - 1,
    }));
    return section.title ? [{ key: section.key, section }, ...rows] : rows;
  });
}

/**
 * A virtualized screen body. `sections` is a list of `{ key, title, records }`, with
 * `title` optional. Each section is one card of `<RowComponent record />`, or one
 * card per record with `hasSeparateCards`.
 */
const GroupedList = ({
  sections,
  RowComponent,
  hasSeparateCards = false,
  getSectionAction,
  header,
  footer,
  emptyState,
  onEndReached,
}) => {
  const { contentInset } = useBottomBarLayout();
  const items = useMemo(
    () => flattenSections(sections, hasSeparateCards),
    [sections, hasSeparateCards],
  );

  const renderItem = ({ item: { section, record, isFirst, isLast } }) =>
    section ? (
      <View className="px-4">
        <SectionHeader
          title={section.title}
          action={getSectionAction?.(section)}
        />
      </View>
    ) : (
      <GroupedListRow
        RowComponent={RowComponent}
        record={record}
        isFirst={isFirst}
        isLast={isLast}
      />
    );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={
        <View className={`gap-3 px-4 pt-2 ${header ? 'pb-3' : ''}`}>
          {header}
        </View>
      }
      ListFooterComponent={<View className="gap-3 px-4">{footer}</View>}
      ListEmptyComponent={<View className="px-4">{emptyState}</View>}
      contentContainerStyle={{ paddingBottom: contentInset }}
      onEndReached={onEndReached}
      initialNumToRender={10}
      maxToRenderPerBatch={4}
      windowSize={5}
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="on-drag"
    />
  );
};

export default GroupedList;
