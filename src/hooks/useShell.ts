import { createContext } from 'react';
import type { ScreenEntry, ScreenName } from '../types/screens';
import { requiredContext } from './requiredContext';

export interface MenuItem extends ScreenEntry {
  name: ScreenName;
}

interface Shell {
  /** The active role's screens. */
  menuItems: MenuItem[];
  openMenu(): void;
  /** Opens a screen by its path, such as `/transcript`. */
  openLink(link: string): void;
}

/** What the navigator offers to the screens inside it. */
export const [ShellContext, useShell] = requiredContext<Shell>('Shell');

/** The table's entry for the screen being drawn. At the top level it has the menu. */
export const [ScreenEntryContext, useScreenEntry] = requiredContext<
  ScreenEntry & { isTopLevel: boolean }
>('Screen');

/** Answers false in a screen that another one covers. As a value, it would redraw that screen. */
export const ScreenFocusContext = createContext<() => boolean>(() => true);
