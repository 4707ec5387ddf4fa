import type { Page } from '@frp/core';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useBottomInset } from '@/hooks/navigation';
import type { PagedQuery } from '@/hooks/paged';
import { failureMessage } from '@/services/api';
import { COMMON } from '@/strings/common';
import { space } from '@/theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { EmptyState, ErrorState, LoadingState, type EmptyStateProps } from './States';

interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A list with its loading, empty and failed states, pull to refresh, and more on reaching the end. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  header,
  contentStyle,
}: PagedListProps<Item>): ReactElement {
  const [pulled, setPulled] = useState(false);
  const paddingBottom = space.gutter + useBottomInset();
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const refresh = (): void => {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  };

  let placeholder = <EmptyState {...empty} />;
  if (query.isPending) placeholder = <LoadingState />;
  if (query.isLoadingError)
    placeholder = <ErrorState error={query.error} onRetry={query.refetch} />;

  let footer: ReactElement | null = null;
  if (query.isError && query.data) {
    const onPress = query.isFetchNextPageError ? loadMore : refresh;
    const action = { label: COMMON.retry, busy: query.isFetching, onPress };
    footer = <Notice message={failureMessage(query.error)} action={action} />;
  } else if (query.hasNextPage) {
    const busy = query.isFetchingNextPage;
    footer = <Button label={COMMON.showMore} variant="plain" busy={busy} onPress={loadMore} />;
  }

  return (
    <FlatList
      tabIndex={0}
      data={query.data?.pages.flatMap((page) => page.items)}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={query.hasNextPage && !query.isError ? loadMore : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.lg },
});
