import type { FakeHandlers } from '../types';

export const alertHandlers: FakeHandlers = {};
