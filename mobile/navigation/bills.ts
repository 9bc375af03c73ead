import { ADMIN, api, STAFF, type PaymentStatus } from '@pondok/core';
import IconBuildingBank from '@tabler/icons-react-native/IconBuildingBank';
import IconCash from '@tabler/icons-react-native/IconCash';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconDiscount from '@tabler/icons-react-native/IconDiscount';
import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import { BankAccountsScreen } from '../screens/admin/BankAccountsScreen';
import { BillEditorScreen } from '../screens/admin/BillEditorScreen';
import { BillRunsScreen } from '../screens/admin/BillRunsScreen';
import { DiscountsScreen } from '../screens/admin/DiscountsScreen';
import { NewBillsScreen } from '../screens/admin/NewBillsScreen';
import { PaymentsQueueScreen } from '../screens/admin/PaymentsQueueScreen';
import { BillScreen } from '../screens/common/BillScreen';
import { BillsScreen } from '../screens/common/BillsScreen';
import { PayScreen } from '../screens/common/PayScreen';
import { StudentFinanceScreen } from '../screens/common/StudentFinanceScreen';
import { AllBillsScreen } from '../screens/staff/AllBillsScreen';
import { ArrearsScreen } from '../screens/staff/ArrearsScreen';
import { FinanceScreen } from '../screens/staff/FinanceScreen';
import { PaymentHistoryScreen } from '../screens/staff/PaymentHistoryScreen';
import { TransferScreen } from '../screens/staff/TransferScreen';

import type { Feature } from './feature';

declare module '../lib/routes' {
  interface Routes {
    StudentBills: { studentId: string };
    Bill: { id: string };
    BillEditor: { id: string };
    Pay: { studentId: string; billId?: string };
    Transfer: { id: string };
    PaymentHistory: { status?: PaymentStatus } | undefined;
    AllBills: undefined;
    BillRuns: undefined;
    NewBills: { studentId?: string } | undefined;
    Discounts: undefined;
    BankAccounts: undefined;
    Finance: undefined;
    StudentFinance: { studentId: string; month?: string };
    Arrears: undefined;
  }
}

export const billsFeature: Feature = {
  tabs: {
    Money: {
      student: { path: 'bills', title: 'bills', icon: IconReceipt, component: BillsScreen },
      admin: {
        path: 'payments',
        title: 'payments',
        icon: IconCash,
        component: PaymentsQueueScreen,
        count: ({ bills }) => bills.proofsWaiting,
      },
      leader: {
        path: 'finance',
        title: 'finance.tab',
        icon: IconChartBar,
        component: FinanceScreen,
      },
    },
  },
  screens: {
    StudentBills: { path: 'students/:studentId/bills', title: 'bills', component: BillsScreen },
    Bill: { path: 'bills/:id', title: 'bill.heading', component: BillScreen },
    BillEditor: {
      path: 'bills/:id/edit',
      title: 'bill.edit',
      component: BillEditorScreen,
      needs: api.editBill,
    },
    Pay: {
      path: 'students/:studentId/pay',
      title: 'pay.upload',
      component: PayScreen,
      needs: api.sendTransfer,
    },
    Transfer: {
      path: 'transfers/:id',
      title: 'payment.heading',
      component: TransferScreen,
      needs: api.getTransfer,
    },
    PaymentHistory: {
      path: 'payment-history',
      title: 'payment.history',
      component: PaymentHistoryScreen,
      needs: api.listTransfers,
    },
    AllBills: {
      path: 'all-bills',
      title: 'bill.all',
      component: AllBillsScreen,
      needs: api.listClasses,
    },
    BillRuns: {
      path: 'bill-runs',
      title: 'run.title',
      component: BillRunsScreen,
      needs: api.runBills,
    },
    NewBills: {
      path: 'new-bill',
      title: 'run.new',
      component: NewBillsScreen,
      needs: api.runBills,
    },
    Discounts: {
      path: 'discounts',
      title: 'discount.title',
      component: DiscountsScreen,
      needs: api.listDiscounts,
    },
    BankAccounts: {
      path: 'bank-accounts',
      title: 'bank.title',
      component: BankAccountsScreen,
      needs: api.editSchool,
    },
    Finance: {
      path: 'finance-recap',
      title: 'finance.title',
      component: FinanceScreen,
      needs: api.exportFinanceRecap,
    },
    StudentFinance: {
      path: 'students/:studentId/finance',
      title: 'finance.title',
      component: StudentFinanceScreen,
    },
    Arrears: {
      path: 'arrears',
      title: 'arrears.title',
      component: ArrearsScreen,
      needs: api.listArrears,
    },
  },
  menu: [
    {
      group: 'money',
      label: 'run.title',
      icon: IconFilePlus,
      tone: 'green',
      roles: ADMIN,
      to: ['BillRuns'],
    },
    {
      group: 'money',
      label: 'bill.all',
      icon: IconReceipt,
      tone: 'gold',
      roles: STAFF,
      to: ['AllBills'],
    },
    {
      group: 'money',
      label: 'payment.history',
      icon: IconCash,
      tone: 'green',
      roles: STAFF,
      to: ['PaymentHistory'],
    },
    {
      group: 'money',
      label: 'finance.title',
      icon: IconChartBar,
      tone: 'blue',
      roles: ADMIN,
      to: ['Finance'],
    },
    {
      group: 'money',
      label: 'discount.title',
      icon: IconDiscount,
      tone: 'gold',
      roles: STAFF,
      to: ['Discounts'],
    },
    {
      group: 'money',
      label: 'bank.title',
      icon: IconBuildingBank,
      tone: 'blue',
      roles: ADMIN,
      to: ['BankAccounts'],
    },
  ],
  studentMenu: [
    {
      label: 'bills',
      icon: IconReceipt,
      tone: 'gold',
      roles: STAFF,
      to: (studentId) => ['StudentBills', { studentId }],
    },
  ],
};
