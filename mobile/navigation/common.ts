import { api, STAFF } from '@pondok/core';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { StudentAccountScreen } from '../screens/admin/StudentAccountScreen';
import { StudentEditorScreen } from '../screens/admin/StudentEditorScreen';
import { InboxScreen } from '../screens/common/InboxScreen';
import { MoreScreen } from '../screens/common/MoreScreen';
import { StaffHomeScreen } from '../screens/staff/StaffHomeScreen';
import { StudentScreen } from '../screens/staff/StudentScreen';
import { StudentsScreen } from '../screens/staff/StudentsScreen';
import { StudentHomeScreen } from '../screens/student/StudentHomeScreen';
import type { Feature, TabEntry } from './feature';

declare module '../lib/routes' {
  interface Routes {
    Inbox: undefined;
    Students: undefined;
    Student: { id: string };
    StudentEditor: { id?: string } | undefined;
    StudentAccount: { studentId: string };
  }
}

const staffHome: TabEntry = {
  path: '',
  title: 'tab.home',
  icon: IconHome,
  component: StaffHomeScreen,
};
const more: TabEntry = {
  path: 'more',
  title: 'tab.more',
  icon: IconLayoutGrid,
  component: MoreScreen,
};

export const commonFeature: Feature = {
  tabs: {
    Home: {
      student: { ...staffHome, component: StudentHomeScreen },
      admin: staffHome,
      leader: staffHome,
    },
    More: { student: more, admin: more, leader: more },
  },
  screens: {
    Inbox: { path: 'notifications', title: 'inbox.title', component: InboxScreen },
    Students: {
      path: 'students',
      title: 'students.title',
      component: StudentsScreen,
      needs: api.getRoster,
    },
    Student: {
      path: 'students/:id',
      title: 'student',
      component: StudentScreen,
      needs: api.getRoster,
    },
    StudentEditor: {
      path: 'student-editor',
      title: 'students.add',
      component: StudentEditorScreen,
      needs: api.editStudent,
    },
    StudentAccount: {
      path: 'students/:studentId/new-account',
      title: 'students.newAccount',
      component: StudentAccountScreen,
      needs: api.addUser,
    },
  },
  menu: [
    {
      group: 'school',
      label: 'students.title',
      icon: IconUsers,
      tone: 'green',
      roles: STAFF,
      to: ['Students'],
    },
  ],
};
