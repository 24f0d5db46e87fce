import type { FakeHandlers } from '../types';

export const variantHandlers: FakeHandlers = {};
