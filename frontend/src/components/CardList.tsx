import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import { Button } from './Button';
import { Divider } from './Divider';
import { SectionHeading } from './SectionHeading';
import { Spinner } from './Spinner';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The part of a `useInfiniteQuery` result that drives paging. */
interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface CardListProps<Item> {
  items: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins the items into one card; `cards` only spaces items that are cards already. */
  variant?: 'rows' | 'cards';
  /** Adjacent items with the same title form a section under that title. */
  getSectionTitle?: (item: Item) => string | undefined;
  pagination?: Pagination;
  onRefresh?: () => unknown;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown between `header` and `footer` when `items` is empty. */
  empty?: ReactNode;
}

/** A virtualized list, for a `Screen` with `scrollable={false}`. */
export function CardList<Item>({
  items,
  keyExtractor,
  renderItem,
  variant = 'rows',
  getSectionTitle,
  pagination,
  onRefresh,
  header,
  footer,
  empty,
}: CardListProps<Item>) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const contentStyle = { padding: spacing.lg, paddingBottom: useBottomInset() + spacing.lg };
  const scrollProps = {
    refreshControl: useRefreshControl(onRefresh),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const;

  if (items.length === 0) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={[contentStyle, styles.emptyContent]}>
        {header}
        {empty}
        {footer}
      </ScrollView>
    );
  }

  const titles = items.map((item) => getSectionTitle?.(item));

  function renderCell({ item, index }: { item: Item; index: number }) {
    const title = titles[index];
    const isFirst = index === 0 || title !== titles[index - 1];
    const isLast = index === items.length - 1 || title !== titles[index + 1];
    const isSpaced = index > 0 && (isFirst || variant === 'cards');
    return (
      <View style={[styles.cell, isSpaced && styles.spaced]}>
        {isFirst && title ? <SectionHeading size="small" title={title} /> : null}
        {variant === 'cards' ? (
          renderItem(item)
        ) : (
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            {!isFirst && <Divider />}
            {renderItem(item)}
          </View>
        )}
      </View>
    );
  }

  function fetchNextPage() {
    // After a failure only the retry button fetches, so a list at its end cannot loop.
    if (!pagination?.hasNextPage || pagination.isFetchNextPageError) return;
    if (!pagination.isFetchingNextPage) pagination.fetchNextPage();
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      keyExtractor={keyExtractor}
      renderItem={renderCell}
      onEndReached={fetchNextPage}
      // The default would keep newly prepended items above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={
        <View style={styles.footer}>
          {pagination && <PaginationStatus pagination={pagination} />}
          {footer}
        </View>
      }
    />
  );
}

function PaginationStatus({ pagination }: { pagination: Pagination }) {
  const { t } = useTranslation();
  if (pagination.isFetchingNextPage) return <Spinner size="small" />;
  if (!pagination.isFetchNextPageError) return null;
  return (
    <Button
      variant="text"
      icon="refresh"
      label={t('common.list.retryNextPage')}
      onPress={pagination.fetchNextPage}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  emptyContent: { flexGrow: 1, gap: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  cell: { gap: spacing.sm },
  spaced: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
