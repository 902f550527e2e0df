import type { Role } from '@aulario/contract';
import type { MaterialIconsIconName } from '@react-native-vector-icons/material-icons/static';
import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import type { screenTable } from '../config/screens';

export type IconName = MaterialIconsIconName;
export type TextKey = ParseKeys;

export const MENU_GROUPS = [
  'home',
  'studies',
  'students',
  'program',
  'teaching',
  'projects',
  'legal',
  'graduates',
  'data',
  'registry',
  'account',
] as const;

export interface ScreenEntry {
  /** Its props are the screen's parameters. They are strings, so a link can carry them. */
  component: (params: never) => ReactElement;
  title: TextKey;
  icon: IconName;
  roles: 'everyone' | readonly Role[];
  /** Its path in notifications and after `aulario:/`. Other parameters go in the query. */
  link: string;
  /** Where it stands in the side menu, if it does. */
  menu?: (typeof MENU_GROUPS)[number];
  /** Whether Home has a tile for it: for each of its roles, or for those listed. */
  shortcut?: true | readonly Role[];
}

export type ScreenTable = Record<string, ScreenEntry>;

export type ScreenName = keyof typeof screenTable;

type ParamsOf<Component> = Component extends () => unknown
  ? undefined
  : Component extends (params: infer Params) => unknown
    ? object extends Params
      ? Params | undefined
      : Params
    : never;

export type ScreenParams = {
  [Name in ScreenName]: ParamsOf<(typeof screenTable)[Name]['component']>;
};

export interface HomeCard {
  roles: readonly Role[];
  Card: ComponentType;
  /** It can wait, so it stands below the quick actions. */
  secondary?: boolean;
}
