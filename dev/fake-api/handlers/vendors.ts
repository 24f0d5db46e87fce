import type { FakeHandlers } from '../types';

export const vendorHandlers: FakeHandlers = {};
