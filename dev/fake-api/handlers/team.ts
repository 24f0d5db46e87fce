import type { FakeHandlers } from '../types';

export const teamHandlers: FakeHandlers = {};
