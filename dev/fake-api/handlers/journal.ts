import type { FakeHandlers } from '../types';

export const journalHandlers: FakeHandlers = {};
