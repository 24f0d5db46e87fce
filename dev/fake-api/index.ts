export * from './builders';
export { createFakeApi, type FakeApi } from './createFakeApi';
export type { FakeRows } from './rows';
