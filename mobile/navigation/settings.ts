import { ADMIN, api, EVERY_ROLE } from '@pondok/core';
import IconBuildingMosque from '@tabler/icons-react-native/IconBuildingMosque';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconUserCog from '@tabler/icons-react-native/IconUserCog';
import { AccountEditorScreen } from '../screens/admin/AccountEditorScreen';
import { AccountsScreen, DeletionRequestsScreen } from '../screens/admin/AccountsScreen';
import { ErasureScreen } from '../screens/admin/ErasureScreen';
import { SchoolDetailsScreen } from '../screens/admin/SchoolDetailsScreen';
import { PrayerTimesScreen } from '../screens/common/PrayerTimesScreen';
import { SettingsScreen } from '../screens/common/SettingsScreen';
import type { Feature } from './feature';

declare module '../lib/routes' {
  interface Routes {
    Settings: undefined;
    PrayerTimes: undefined;
    SchoolDetails: undefined;
    Accounts: undefined;
    AccountEditor: { id?: string } | undefined;
    DeletionRequests: undefined;
    Erasure: { id: string };
  }
}

export const settingsFeature: Feature = {
  screens: {
    Settings: { path: 'settings', title: 'settings.title', component: SettingsScreen },
    PrayerTimes: { path: 'prayer-times', title: 'prayer.title', component: PrayerTimesScreen },
    SchoolDetails: {
      path: 'school',
      title: 'settings.school',
      component: SchoolDetailsScreen,
      needs: api.editSchool,
    },
    Accounts: {
      path: 'accounts',
      title: 'account.list',
      component: AccountsScreen,
      needs: api.editUser,
    },
    AccountEditor: {
      path: 'account-editor',
      title: 'account.add',
      component: AccountEditorScreen,
      needs: api.editUser,
    },
    DeletionRequests: {
      path: 'deletion-requests',
      title: 'deletion.requests',
      component: DeletionRequestsScreen,
      needs: api.eraseUser,
    },
    Erasure: {
      path: 'accounts/:id/erase',
      title: 'erasure.title',
      component: ErasureScreen,
      needs: api.eraseUser,
    },
  },
  menu: [
    {
      group: 'school',
      label: 'prayer.title',
      icon: IconBuildingMosque,
      tone: 'gold',
      roles: EVERY_ROLE,
      to: ['PrayerTimes'],
    },
    {
      group: 'account',
      label: 'account.list',
      icon: IconUserCog,
      tone: 'blue',
      roles: ADMIN,
      to: ['Accounts'],
    },
    {
      group: 'account',
      label: 'settings.title',
      icon: IconSettings,
      tone: 'grey',
      roles: EVERY_ROLE,
      to: ['Settings'],
    },
  ],
};
