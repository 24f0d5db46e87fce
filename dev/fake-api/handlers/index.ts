import type { FakeHandlers } from '../types';
import { accountHandlers } from './account';
import { activityHandlers } from './activity';
import { alertHandlers } from './alerts';
import { catalogHandlers } from './catalog';
import { dashboardHandlers } from './dashboard';
import { importHandlers } from './imports';
import { locationHandlers } from './locations';
import { stockHandlers } from './stock';

export const defaultHandlers: FakeHandlers = {
  ...accountHandlers,
  ...activityHandlers,
  ...alertHandlers,
  ...catalogHandlers,
  ...dashboardHandlers,
  ...importHandlers,
  ...locationHandlers,
  ...stockHandlers,
};
