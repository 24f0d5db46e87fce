import type { FakeHandlers } from '../types';

export const importHandlers: FakeHandlers = {};
