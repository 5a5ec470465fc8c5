import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

import type { ButtonAction } from '../button';
import { Divider } from '../card';
import { SectionHeading } from '../section-heading';
import { useBodyPadding } from './insets';
import { KeyboardScrollView } from './keyboard-scroll-view';
import { ListCell } from './list-cell';
import { ScrollBody } from './scroll-body';
import { useRefreshControl } from './use-refresh-control';

interface ListSection<Item> {
  title?: string;
  action?: ButtonAction;
  items: Item[];
}

interface ListBodyProps<Item> {
  /** Each section with items is drawn as one card. */
  sections: ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown between the header and the footer when no section has items. */
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

type Cell<Item> =
  | { type: 'heading'; key: string; title: string; action?: ButtonAction }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function createCells<Item>({ title, action, items }: ListSection<Item>, getKey: (item: Item) => string): Cell<Item>[] {
  const rows = items.map((item, index): Cell<Item> => ({
    type: 'row',
    key: getKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && rows.length > 0 ? [{ type: 'heading', key: title, title, action }, ...rows] : rows;
}

/** A screen's body as a virtualised list. Rows are recycled, so they must keep no state of their own. */
export function ListBody<Item>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
}: ListBodyProps<Item>): ReactNode {
  const padding = useBodyPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const cells = sections.flatMap((section) => createCells(section, getKey));

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === 'heading') {
      return (
        <View style={styles.block}>
          <SectionHeading title={cell.title} action={cell.action} />
        </View>
      );
    }
    return (
      <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
        {!cell.isFirst && <Divider />}
        {renderItem(cell.item)}
      </View>
    );
  }

  if (cells.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        {header}
        {empty}
        {footer}
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      renderScrollComponent={KeyboardScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.gap, paddingBottom: spacing.gap },
  row: {
    paddingHorizontal: spacing.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.large, borderTopRightRadius: radii.large },
  lastRow: {
    marginBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
    boxShadow: shadows.cardEnd,
  },
});
