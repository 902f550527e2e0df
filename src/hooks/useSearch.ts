import { useState } from 'react';
import { useSettled } from './useSettled';

export interface Search {
  text: string;
  setText(text: string): void;
  /** What to ask the server for: the text once typing pauses, if there is any. */
  term: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  return { text, setText, term: useSettled(text.trim()) || undefined };
}
