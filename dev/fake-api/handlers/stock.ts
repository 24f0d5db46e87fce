import type { FakeHandlers } from '../types';

export const stockHandlers: FakeHandlers = {};
