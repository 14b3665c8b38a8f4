import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { QueryView, Stack, useListPadding } from '../../../components';
import type { Pages } from '../../../contexts';
import { space } from '../../../theme';

interface PagedListProps<Item> {
  pages: Pick<Pages<Item>, 'data' | 'error'> & Partial<Pick<Pages<Item>, 'loadMore'>>;
  keyOf: (item: Item) => string;
  row: (item: Item) => ReactElement;
  head: ReactNode;
  empty?: ReactNode;
}

/** A page that ends in a list of any length, for `<Screen scroll={false}>`. */
export function PagedList<Item>({ pages, keyOf, row, head, empty }: PagedListProps<Item>): ReactElement {
  return (
    <FlashList
      data={pages.error ? [] : pages.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={
        <Stack gap="lg" style={{ paddingBottom: space.sm }}>
          {head}
        </Stack>
      }
      ListEmptyComponent={<QueryView query={pages}>{() => empty}</QueryView>}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useListPadding()}
    />
  );
}
