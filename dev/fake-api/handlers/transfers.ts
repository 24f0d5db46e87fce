import type { FakeHandlers } from '../types';

export const transferHandlers: FakeHandlers = {};
