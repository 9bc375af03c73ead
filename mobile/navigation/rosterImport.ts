import { ADMIN, api } from '@pondok/core';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import { AccountSlipsScreen } from '../screens/admin/AccountSlipsScreen';
import { RosterImportScreen } from '../screens/admin/RosterImportScreen';
import type { Feature } from './feature';

declare module '../lib/routes' {
  interface Routes {
    RosterImport: undefined;
    AccountSlips: undefined;
  }
}

const tile = { group: 'school', tone: 'blue', roles: ADMIN } as const;

export const rosterImportFeature: Feature = {
  screens: {
    RosterImport: {
      path: 'roster-import',
      title: 'import.title',
      component: RosterImportScreen,
      needs: api.importRoster,
    },
    AccountSlips: {
      path: 'account-slips',
      title: 'slips.title',
      component: AccountSlipsScreen,
      needs: api.draftSlips,
    },
  },
  menu: [
    { ...tile, label: 'import.title', icon: IconFileImport, to: ['RosterImport'] },
    { ...tile, label: 'slips.title', icon: IconPrinter, to: ['AccountSlips'] },
  ],
};
