import { matchesSearch } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { loaded } from '../../hooks/loadable';
import { useSearch, type Search } from '../../hooks/useSearch';
import type { PagedList } from '../../types/loadable';
import { Badge, type BadgeProps } from '../Badge';
import { Icon } from '../Icon';
import { ItemList } from '../ItemList';
import { Stack } from '../Layout';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string;
  badge?: BadgeProps;
  disabled?: boolean;
}

export interface PickerProps<Value = string> {
  title: string;
  chosen?: Value | null;
  onPick(option: Option<Value>): void;
  onClose(): void;
}

function OptionRow<Value>({
  option,
  picker,
}: {
  option: Option<Value>;
  picker: PickerProps<Value>;
}): ReactElement {
  const isChosen = option.value === picker.chosen;
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      label={option.label}
      detail={option.detail}
      disabled={option.disabled}
      onPress={() => {
        picker.onPick(option);
        picker.onClose();
      }}
      trailing={
        <>
          {option.badge && <Badge {...option.badge} />}
          {isChosen && <Icon name="check" />}
        </>
      }
    />
  );
}

interface SearchSheetProps<Item, Value> extends PickerProps<Value> {
  list: PagedList<Item>;
  search: Search;
  toOption(item: Item): Option<Value>;
  /** What to do when there is nothing to pick. */
  emptyMessage: string;
}

/** Picks from a list that is searched and paged, as on the server. */
export function SearchSheet<
  Item extends { id: string | number },
  Value = string,
>({
  list,
  search,
  toOption,
  emptyMessage,
  ...picker
}: SearchSheetProps<Item, Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tall title={picker.title} onClose={picker.onClose}>
      <ItemList
        list={list}
        search={{ ...search, label: t('common.search') }}
        renderItem={item => (
          <OptionRow option={toOption(item)} picker={picker} />
        )}
        empty={{ icon: 'inbox', message: emptyMessage }}
        contentContainerStyle={styles.options}
      />
    </Sheet>
  );
}

const MAX_WITHOUT_SEARCH = 12;

/** Picks from options at hand. It gains a search box when they are many. */
export function OptionSheet<Value>({
  options,
  ...picker
}: PickerProps<Value> & { options: readonly Option<Value>[] }): ReactElement {
  const search = useSearch();
  if (options.length > MAX_WITHOUT_SEARCH) {
    const found = options
      .filter(({ label, detail = '' }) =>
        matchesSearch(search.text, [label, detail]),
      )
      .map(option => ({ id: String(option.value), option }));
    return (
      <SearchSheet
        {...picker}
        list={loaded(found)}
        search={search}
        toOption={item => item.option}
        emptyMessage=""
      />
    );
  }
  return (
    <Sheet title={picker.title} onClose={picker.onClose}>
      <Stack gap="xs">
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            picker={picker}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.xs },
});
