import type { FakeHandlers } from '../types';
import { accountHandlers } from './account';
import { activityHandlers } from './activity';
import { alertHandlers } from './alerts';
import { catalogHandlers } from './catalog';
import { dashboardHandlers } from './dashboard';
import { importHandlers } from './imports';
import { journalHandlers } from './journal';
import { locationHandlers } from './locations';
import { orderHandlers } from './orders';
import { stockHandlers } from './stock';
import { teamHandlers } from './team';
import { transferHandlers } from './transfers';
import { variantHandlers } from './variants';
import { vendorHandlers } from './vendors';

export const defaultHandlers: FakeHandlers = {
  ...accountHandlers,
  ...activityHandlers,
  ...alertHandlers,
  ...catalogHandlers,
  ...dashboardHandlers,
  ...importHandlers,
  ...journalHandlers,
  ...locationHandlers,
  ...orderHandlers,
  ...stockHandlers,
  ...teamHandlers,
  ...transferHandlers,
  ...variantHandlers,
  ...vendorHandlers,
};
