import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { sizes, spacing } from '@/theme';

/** Leaves earlier options in view, which shows that the row also scrolls backwards. */
const LEADING_MARGIN = sizes.touchTarget * 3;

type RadioScrollerProps<Item> = {
  label: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  selectedKey: string | undefined;
  renderItem: (item: Item, isSelected: boolean) => ReactElement;
};

/** A horizontal row of radios that starts scrolled to the selected one. */
export function RadioScroller<Item>({
  label,
  items,
  getKey,
  selectedKey,
  renderItem,
}: RadioScrollerProps<Item>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToItem({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEADING_MARGIN), animated: false });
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
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
