import type { Attention, Role } from '@pondok/core';
import type { ComponentType } from 'react';
import type { TextKey } from '../lib/i18n';
import type { Icon, MenuTile, RouteName, ScreenEntry, StudentTile, TabName } from '../lib/routes';

export interface TabEntry {
  path: string;
  title: TextKey;
  icon: Icon;
  component: ComponentType;
  /** The number on a staff member's queue. */
  count?: (attention: Attention) => number;
}

/** All that a feature adds to the app's navigation, as data. */
export interface Feature {
  screens: Partial<Record<RouteName, ScreenEntry>>;
  tabs?: Partial<Record<TabName, Partial<Record<Role, TabEntry>>>>;
  menu?: MenuTile[];
  studentMenu?: StudentTile[];
}
