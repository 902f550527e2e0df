import {
  startTransition,
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  useWindowDimensions,
  type FlatListProps,
} from 'react-native';
import type { Search } from '../hooks/useSearch';
import type { PagedList } from '../types/loadable';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Input } from './form/Input';
import { IconButton } from './IconButton';
import { layout, Row, Stack } from './Layout';
import { Loading, QueryStatus, shownData } from './QueryView';

export interface ItemListProps<Item> extends Pick<
  FlatListProps<Item>,
  'refreshControl' | 'contentContainerStyle'
> {
  list: PagedList<Item>;
  renderItem(item: Item): ReactElement;
  /** For tall items, about how far apart they stand, so that the first draw holds only those that show. */
  itemHeight?: number;
  /** For a list that the phone filters. When it changes, the items that show are drawn before the rest. */
  view?: string;
  empty: EmptyStateProps;
  search?: Search & { label: string };
  /** A control for the whole list, beside its search box. */
  tool?: ReactNode;
  children?: ReactNode;
}

export function SearchBox({
  label,
  text,
  setText,
}: Search & { label: string }): ReactElement {
  const { t } = useTranslation();
  // The box shows each letter at once, and the list follows when there is time.
  const [typed, setTyped] = useState(text);
  const change = (next: string): void => {
    setTyped(next);
    startTransition(() => setText(next));
  };
  return (
    <Input
      role="searchbox"
      icon="search"
      aria-label={label}
      placeholder={label}
      value={typed}
      onChangeText={change}
      maxLength={100}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        !!typed && (
          <IconButton
            plain
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => change('')}
          />
        )
      }
    />
  );
}

const SHORT_CARD_HEIGHT = 100;
const HEADER_HEIGHT = 70;

/** Draws only what shows, and asks for the next page as it scrolls. */
export function ItemList<Item extends { id: string | number }>({
  list,
  renderItem,
  itemHeight = SHORT_CARD_HEIGHT,
  view,
  empty,
  search,
  tool,
  children,
  refreshControl,
  contentContainerStyle,
}: ItemListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const items = shownData(list);
  const screenful = Math.ceil(
    (useWindowDimensions().height - HEADER_HEIGHT) / itemHeight,
  );
  const isNewView = useDeferredValue(view) !== view;
  const noMatches = {
    icon: 'search-off',
    title: t('common.noMatches'),
    message: t('common.noMatchesHint'),
  } as const;

  return (
    <FlatList
      tabIndex={0}
      data={isNewView ? items?.slice(0, screenful) : items}
      keyExtractor={item => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() =>
        list.hasNextPage &&
        !list.isFetchingNextPage &&
        !list.error &&
        list.fetchNextPage?.()
      }
      refreshControl={refreshControl}
      contentContainerStyle={[layout.column, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={screenful}
      maxToRenderPerBatch={screenful}
      windowSize={5}
      ListHeaderComponent={
        search || children ? (
          <Stack>
            {search && (
              <Row>
                <Stack fill>
                  <SearchBox {...search} />
                </Stack>
                {tool}
              </Row>
            )}
            {children}
          </Stack>
        ) : null
      }
      ListEmptyComponent={
        items ? (
          <EmptyState {...(search?.text ? noMatches : empty)} />
        ) : (
          <QueryStatus query={list} />
        )
      }
      ListFooterComponent={list.isFetchingNextPage ? <Loading /> : null}
    />
  );
}
