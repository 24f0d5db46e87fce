import type { FakeHandlers } from '../types';

export const orderHandlers: FakeHandlers = {};
