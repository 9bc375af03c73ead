import { ADMIN, api, STAFF } from '@pondok/core';
import IconBus from '@tabler/icons-react-native/IconBus';
import IconDoorExit from '@tabler/icons-react-native/IconDoorExit';
import { HolidayScreen } from '../screens/admin/HolidayScreen';
import { PermitRequestScreen } from '../screens/common/PermitRequestScreen';
import { PermitScreen } from '../screens/common/PermitScreen';
import { StudentPermitsScreen } from '../screens/common/StudentPermitsScreen';
import { AwayBoardScreen } from '../screens/staff/AwayBoardScreen';
import { PermitDeskScreen } from '../screens/staff/PermitDeskScreen';
import { PermitQueueScreen } from '../screens/staff/PermitQueueScreen';
import type { Feature, TabEntry } from './feature';

declare module '../lib/routes' {
  interface Routes {
    Permit: { id: string };
    PermitRequest: { studentId?: string } | undefined;
    StudentPermits: { studentId: string };
    PermitQueue: undefined;
    AwayBoard: undefined;
    Holiday: undefined;
  }
}

const tab: TabEntry = {
  path: 'permits',
  title: 'permit.tab',
  icon: IconDoorExit,
  component: StudentPermitsScreen,
};
const desk: TabEntry = {
  ...tab,
  component: PermitDeskScreen,
  count: ({ permits }) => permits.pending + permits.late,
};

export const permitsFeature: Feature = {
  tabs: { Leave: { student: tab, admin: desk, leader: desk } },
  screens: {
    Permit: { path: 'permits/:id', title: 'permit.title', component: PermitScreen },
    PermitRequest: {
      path: 'permit-request',
      title: 'permit.new',
      component: PermitRequestScreen,
      needs: api.requestPermit,
    },
    StudentPermits: {
      path: 'students/:studentId/permits',
      title: 'permit.historyTitle',
      component: StudentPermitsScreen,
    },
    PermitQueue: {
      path: 'permit-queue',
      title: 'permit.toDecide',
      component: PermitQueueScreen,
      needs: api.listPermitQueue,
    },
    AwayBoard: {
      path: 'away',
      title: 'permit.now.away',
      component: AwayBoardScreen,
      needs: api.listAway,
    },
    Holiday: {
      path: 'holiday',
      title: 'holiday.permits',
      component: HolidayScreen,
      needs: api.issueHoliday,
    },
  },
  menu: [
    {
      group: 'school',
      label: 'holiday.permits',
      icon: IconBus,
      tone: 'blue',
      roles: ADMIN,
      to: ['Holiday'],
    },
  ],
  studentMenu: [
    {
      label: 'permit.tab',
      icon: IconDoorExit,
      tone: 'blue',
      roles: STAFF,
      to: (studentId) => ['StudentPermits', { studentId }],
    },
  ],
};
