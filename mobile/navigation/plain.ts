import { api, EVERY_ROLE, STAFF, type GradeSheetKey, type PocketDirection } from '@pondok/core';
import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconCertificate from '@tabler/icons-react-native/IconCertificate';
import IconReportAnalytics from '@tabler/icons-react-native/IconReportAnalytics';
import IconSchool from '@tabler/icons-react-native/IconSchool';
import IconWallet from '@tabler/icons-react-native/IconWallet';
import type { Tile } from '../lib/routes';
import { NewItemScreen } from '../screens/admin/NewItemScreen';
import { NewSessionScreen } from '../screens/admin/NewSessionScreen';
import { PocketEntryScreen } from '../screens/admin/PocketEntryScreen';
import { DiniyahReportScreen } from '../screens/common/DiniyahReportScreen';
import { ItemScreen } from '../screens/common/ItemScreen';
import { PocketScreen } from '../screens/common/PocketScreen';
import { SafekeepingScreen } from '../screens/common/SafekeepingScreen';
import { AttendanceScreen } from '../screens/staff/AttendanceScreen';
import { GradeSheetScreen } from '../screens/staff/GradeSheetScreen';
import { GradesScreen } from '../screens/staff/GradesScreen';
import { PocketLedgerScreen } from '../screens/staff/PocketLedgerScreen';
import { RecapsScreen } from '../screens/staff/RecapsScreen';
import { SessionsScreen } from '../screens/staff/SessionsScreen';
import type { Feature } from './feature';

type ForStudent = { studentId?: string } | undefined;

declare module '../lib/routes' {
  interface Routes {
    Pocket: ForStudent;
    PocketLedger: undefined;
    PocketEntry: { studentId: string; direction: PocketDirection };
    DiniyahReport: ForStudent;
    DiniyahSessions: undefined;
    DiniyahNewSession: { classGroup?: string } | undefined;
    DiniyahAttendance: { id: string };
    DiniyahGrades: undefined;
    DiniyahGradeSheet: GradeSheetKey;
    Safekeeping: ForStudent;
    SafekeepingNew: ForStudent;
    SafekeepingItem: { id: string };
    Recaps: undefined;
  }
}

const pocket: Tile = { label: 'pocket.title', icon: IconWallet, tone: 'gold', roles: STAFF };
const diniyah: Tile = { label: 'diniyah.title', icon: IconSchool, tone: 'blue', roles: STAFF };
const safekeeping: Tile = {
  label: 'safekeeping.title',
  icon: IconArchive,
  tone: 'blue',
  roles: EVERY_ROLE,
};

export const plainFeature: Feature = {
  screens: {
    Pocket: { path: 'pocket-money', title: 'pocket.title', component: PocketScreen },
    PocketLedger: {
      path: 'pocket-ledger',
      title: 'pocket.title',
      component: PocketLedgerScreen,
      needs: api.getRoster,
    },
    PocketEntry: {
      path: 'students/:studentId/pocket-entry',
      title: 'pocket.entry',
      component: PocketEntryScreen,
      needs: api.addPocketTransaction,
    },
    DiniyahReport: { path: 'diniyah', title: 'diniyah.title', component: DiniyahReportScreen },
    DiniyahSessions: {
      path: 'sessions',
      title: 'diniyah.title',
      component: SessionsScreen,
      needs: api.getRoll,
    },
    DiniyahNewSession: {
      path: 'new-session',
      title: 'diniyah.newSession',
      component: NewSessionScreen,
      needs: api.addSession,
    },
    DiniyahAttendance: {
      path: 'sessions/:id',
      title: 'diniyah.attendance',
      component: AttendanceScreen,
      needs: api.getRoll,
    },
    DiniyahGrades: {
      path: 'grades',
      title: 'diniyah.gradesTitle',
      component: GradesScreen,
      needs: api.getGradeSheet,
    },
    DiniyahGradeSheet: {
      path: 'grade-sheet',
      title: 'diniyah.gradesTitle',
      component: GradeSheetScreen,
      needs: api.getGradeSheet,
    },
    Safekeeping: { path: 'safekeeping', title: 'safekeeping.title', component: SafekeepingScreen },
    SafekeepingNew: {
      path: 'new-item',
      title: 'safekeeping.add',
      component: NewItemScreen,
      needs: api.addSafekeepingItem,
    },
    SafekeepingItem: { path: 'safekeeping/:id', title: 'safekeeping.title', component: ItemScreen },
    Recaps: {
      path: 'recaps',
      title: 'recaps.title',
      component: RecapsScreen,
      needs: api.listClasses,
    },
  },
  menu: [
    { ...diniyah, group: 'learning', roles: ['student'], to: ['DiniyahReport'] },
    { ...diniyah, group: 'learning', to: ['DiniyahSessions'] },
    {
      ...diniyah,
      group: 'learning',
      label: 'diniyah.gradesTitle',
      icon: IconCertificate,
      to: ['DiniyahGrades'],
    },
    {
      group: 'learning',
      label: 'recaps.title',
      icon: IconReportAnalytics,
      tone: 'green',
      roles: STAFF,
      to: ['Recaps'],
    },
    { ...pocket, group: 'money', roles: ['student'], to: ['Pocket'] },
    { ...pocket, group: 'money', to: ['PocketLedger'] },
    { ...safekeeping, group: 'school', to: ['Safekeeping'] },
  ],
  studentMenu: [
    { ...pocket, to: (studentId) => ['Pocket', { studentId }] },
    { ...diniyah, to: (studentId) => ['DiniyahReport', { studentId }] },
    { ...safekeeping, to: (studentId) => ['Safekeeping', { studentId }] },
  ],
};
