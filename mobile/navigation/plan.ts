import { may, type Role } from '@pondok/core';
import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { MenuTile, ScreenEntry, StudentTile, TabName } from '../lib/routes';
import { billsFeature } from './bills';
import { commonFeature } from './common';
import type { TabEntry } from './feature';
import { memorisationFeature } from './memorisation';
import { permitsFeature } from './permits';
import { plainFeature } from './plain';
import { rosterImportFeature } from './rosterImport';
import { settingsFeature } from './settings';

const FEATURES = [
  commonFeature,
  memorisationFeature,
  billsFeature,
  permitsFeature,
  plainFeature,
  rosterImportFeature,
  settingsFeature,
];
const TAB_ORDER: TabName[] = ['Home', 'Quran', 'Money', 'Leave', 'More'];

/** The tabs, screens and tiles that one role gets. */
export interface Plan {
  tabs: (TabEntry & { name: TabName })[];
  screens: (ScreenEntry & { name: string })[];
  menu: MenuTile[];
  studentMenu: StudentTile[];
}

export function planFor(role: Role): Plan {
  const isOffered = ({ roles }: { roles: readonly Role[] }): boolean => roles.includes(role);
  return {
    tabs: TAB_ORDER.flatMap((name) =>
      FEATURES.flatMap(({ tabs }) => tabs?.[name]?.[role] ?? []).map((tab) => ({ ...tab, name })),
    ),
    screens: FEATURES.flatMap(({ screens }) => Object.entries(screens))
      .map(([name, screen]) => ({ ...screen, name }))
      .filter(({ needs }) => !needs || may(role, needs)),
    menu: FEATURES.flatMap(({ menu = [] }) => menu).filter(isOffered),
    studentMenu: FEATURES.flatMap(({ studentMenu = [] }) => studentMenu).filter(isOffered),
  };
}

export function linkingFor({
  tabs,
  screens,
}: Plan): LinkingOptions<Record<string, NavigatorScreenParams<ParamListBase>>> {
  const pathsOf = (entries: { name: string; path: string }[]): Record<string, string> =>
    Object.fromEntries(entries.map(({ name, path }) => [name, path]));
  return {
    prefixes: ['pondok://'],
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
    },
    // A link to nowhere, or to another role's screen, opens Home.
    getStateFromPath: (path, options) =>
      getStateFromPath(path, options) ?? { routes: [{ name: 'Tabs' }] },
  };
}
