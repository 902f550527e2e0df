import type { RosterEntry } from '@aulario/contract';
import { useMemo, useRef, type RefObject } from 'react';
import { Keyboard, type FlatList, type TextInput } from 'react-native';

export interface ColumnFocus {
  list: RefObject<FlatList<RosterEntry> | null>;
  attach(index: number, box: TextInput | null): void;
  advanceFrom(index: number): void;
}

/** Moves the cursor down a column of scores while the keyboard stays open. */
export function useColumnFocus(roster: readonly RosterEntry[]): ColumnFocus {
  const list = useRef<FlatList<RosterEntry>>(null);
  const boxes = useRef<(TextInput | null)[]>([]);
  // A row that the list has yet to draw takes the cursor as it appears.
  const awaited = useRef<number>(undefined);

  return useMemo(
    () => ({
      list,
      attach: (index, box) => {
        boxes.current[index] = box;
        if (box && awaited.current === index) {
          awaited.current = undefined;
          box.focus();
        }
      },
      advanceFrom: from => {
        const index = from + 1;
        if (index >= roster.length) {
          Keyboard.dismiss();
          return;
        }
        const box = boxes.current[index];
        awaited.current = box ? undefined : index;
        box?.focus();
        list.current?.scrollToIndex({
          index,
          viewPosition: 0.5,
          animated: false,
        });
      },
    }),
    [roster],
  );
}
