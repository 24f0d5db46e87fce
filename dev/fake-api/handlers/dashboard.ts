import type { FakeHandlers } from '../types';

export const dashboardHandlers: FakeHandlers = {};
