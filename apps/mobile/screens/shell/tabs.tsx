import type { ReactElement } from 'react';
import { RoleTabs, type Tab } from '@/components/shell/RoleTabs';
import { TABS } from '@/strings/common';

const ACCOUNT: Tab = { route: 'account', title: TABS.account, icon: 'person' };

const CUSTOMER: Tab[] = [
  { route: 'index', title: TABS.home, icon: 'home' },
  { route: 'history', title: TABS.history, icon: 'receipt-long' },
  ACCOUNT,
];

const DRIVER: Tab[] = [
  { route: 'index', title: TABS.jobs, icon: 'navigation' },
  { route: 'earnings', title: TABS.earnings, icon: 'account-balance-wallet' },
  ACCOUNT,
];

const PARTNER: Tab[] = [
  { route: 'index', title: TABS.orders, icon: 'receipt-long' },
  { route: 'menu', title: TABS.menu, icon: 'restaurant-menu' },
  { route: 'store', title: TABS.store, icon: 'storefront' },
  ACCOUNT,
];

export const CustomerTabs = (): ReactElement => <RoleTabs tabs={CUSTOMER} />;
export const DriverTabs = (): ReactElement => <RoleTabs tabs={DRIVER} />;
export const PartnerTabs = (): ReactElement => <RoleTabs tabs={PARTNER} />;
