import { ADMIN, api, STAFF } from '@pondok/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import { BroughtInScreen } from '../screens/admin/BroughtInScreen';
import { ClassRoundScreen } from '../screens/admin/ClassRoundScreen';
import { DepositEntryScreen } from '../screens/admin/DepositEntryScreen';
import { QueueScreen } from '../screens/admin/QueueScreen';
import { DepositHistoryScreen } from '../screens/common/DepositHistoryScreen';
import { DepositScreen } from '../screens/common/DepositScreen';
import { JuzScreen } from '../screens/common/JuzScreen';
import { MemorisationScreen } from '../screens/common/MemorisationScreen';
import { ClassProgressScreen } from '../screens/staff/ClassProgressScreen';
import { NotRecitedScreen } from '../screens/staff/NotRecitedScreen';
import type { Feature, TabEntry } from './feature';

declare module '../lib/routes' {
  interface Routes {
    Memorisation: { studentId: string };
    Juz: { studentId: string; juz: string };
    BroughtIn: { studentId: string };
    DepositHistory: { studentId?: string; juz?: string } | undefined;
    Deposit: { id: string };
    /** `corrects` is a stored deposit and `fixes` a refused one in the queue. */
    DepositEntry: { studentId?: string; corrects?: string; fixes?: string } | undefined;
    ClassRound: undefined;
    Queue: undefined;
    NotRecited: { span: 'today' | 'week' };
  }
}

const tab: TabEntry = {
  path: 'memorisation',
  title: 'memorisation',
  icon: IconBook,
  component: ClassProgressScreen,
};
const recording = api.recordDeposit;

export const memorisationFeature: Feature = {
  tabs: {
    Quran: {
      student: { ...tab, component: MemorisationScreen },
      admin: { ...tab, path: 'deposits', title: 'deposits' },
      leader: tab,
    },
  },
  screens: {
    Memorisation: {
      path: 'students/:studentId/memorisation',
      title: 'memorisation',
      component: MemorisationScreen,
    },
    Juz: { path: 'students/:studentId/juz/:juz', title: 'juz', component: JuzScreen },
    BroughtIn: {
      path: 'students/:studentId/brought-in',
      title: 'broughtIn.title',
      component: BroughtInScreen,
      needs: api.setBroughtIn,
    },
    DepositHistory: {
      path: 'deposit-history',
      title: 'deposit.history',
      component: DepositHistoryScreen,
    },
    Deposit: { path: 'deposits/:id', title: 'deposit.title', component: DepositScreen },
    DepositEntry: {
      path: 'deposit-entry',
      title: 'deposit.record',
      component: DepositEntryScreen,
      needs: recording,
    },
    ClassRound: {
      path: 'class-round',
      title: 'round.title',
      component: ClassRoundScreen,
      needs: recording,
    },
    Queue: {
      path: 'waiting-deposits',
      title: 'queue.title',
      component: QueueScreen,
      needs: recording,
    },
    NotRecited: {
      path: 'not-recited/:span',
      title: 'silent.title',
      component: NotRecitedScreen,
      needs: api.getRoster,
    },
  },
  menu: [
    {
      group: 'learning',
      label: 'deposit.history',
      icon: IconHistory,
      tone: 'green',
      roles: STAFF,
      to: ['DepositHistory'],
    },
  ],
  studentMenu: [
    {
      label: 'memorisation',
      icon: IconBook,
      tone: 'green',
      roles: STAFF,
      to: (studentId) => ['Memorisation', { studentId }],
    },
    {
      label: 'broughtIn.title',
      icon: IconListCheck,
      tone: 'green',
      roles: ADMIN,
      to: (studentId) => ['BroughtIn', { studentId }],
    },
  ],
};
