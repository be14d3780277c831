import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme';

const ITEM_GAP = spacing.sm;

type RadioScrollerProps<Item> = {
  label: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  selectedKey: string | undefined;
  renderItem: (item: Item, isSelected: boolean) => ReactElement;
};

/** A horizontal row of radios that scrolls a hidden selection into view, as the second item. */
export function RadioScroller<Item>({
  label,
  items,
  getKey,
  selectedKey,
  renderItem,
}: RadioScrollerProps<Item>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const rowWidth = useWindowDimensions().width;

  function scrollToItem({ nativeEvent }: LayoutChangeEvent): void {
    const { x, width } = nativeEvent.layout;
    const previousItemOffset = x - width - ITEM_GAP - spacing.gutter;
    scrollRef.current?.scrollTo({ x: x + width > rowWidth ? previousItemOffset : 0, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {items.map((item) => {
          const key = getKey(item);
          return (
            <View key={key} onLayout={key === selectedKey ? scrollToItem : undefined}>
              {renderItem(item, key === selectedKey)}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gutter },
  content: { gap: ITEM_GAP, paddingHorizontal: spacing.gutter },
});
