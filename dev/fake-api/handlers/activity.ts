import type { FakeHandlers } from '../types';

export const activityHandlers: FakeHandlers = {};
