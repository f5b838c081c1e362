import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { ListCardSegment } from '../Card';
import { usePullToRefresh } from './usePullToRefresh';

// FlashList otherwise keeps the old first row in view, which hides a row that is added above it.
const SCROLL_ANCHORING = { disabled: true };

type Props<Item> = {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** `rows` joins the items into one card; with `cards`, each item draws its own. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  /** Omit it only when `header` is the screen's main content. */
  emptyState?: ReactElement;
  onEndReached?(): void;
};

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list that fills the screen and pulls to refresh. */
export function ScreenList<Item>(props: Props<Item>) {
  const { items, getKey, renderItem, layout = 'rows', header, footer, emptyState } = props;
  const refreshControl = usePullToRefresh();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          renderItem(item)
        ) : (
          <ListCardSegment index={index} count={items.length}>
            {renderItem(item)}
          </ListCardSegment>
        )
      }
      ItemSeparatorComponent={layout === 'cards' ? CardSeparator : undefined}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      onEndReached={props.onEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.md },
  separator: { height: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
