import type { ReactElement } from 'react';
import { ItemList, type ItemListProps } from './ItemList';
import { PullToRefresh, ScreenFrame, type ScreenProps } from './Screen';

/** Its children, such as counts and filter chips, stand between the search box and the cards. */
export function ListScreen<Item extends { id: string | number }>({
  title,
  context,
  action,
  footer,
  ...list
}: ScreenProps & ItemListProps<Item>): ReactElement {
  return (
    <ScreenFrame
      title={title}
      context={context}
      action={action}
      footer={footer}
    >
      <ItemList {...list} refreshControl={<PullToRefresh />} />
    </ScreenFrame>
  );
}
