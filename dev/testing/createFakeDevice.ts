import { randomUUID } from 'node:crypto';

import type { DeviceServices, PickedDocument } from '@/services/device/DeviceServices';

export interface FakeDeviceOptions {
  isOnline?: boolean;
  storedValues?: Record<string, string>;
  /** What the document picker returns. The default, null, is a cancelled picker. */
  pickedDocument?: PickedDocument | null;
}

export function createFakeDevice(options: FakeDeviceOptions = {}) {
  const storedValues = new Map(Object.entries(options.storedValues ?? {}));
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = options.isOnline ?? true;

  const services = {
    keyValueStore: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
      removeItem: async (key) => void storedValues.delete(key),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => void networkListeners.delete(listener);
      },
    },
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    documentPicker: { pickDocument: jest.fn(async () => options.pickedDocument ?? null) },
    openUrl: jest.fn(async (_url: string) => {}),
    generateId: () => randomUUID(),
    getRegionalSettings: () => ({ currency: 'CAD', timeZone: 'America/Toronto' }),
  } satisfies DeviceServices;

  return {
    ...services,
    storedValues,
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
  };
}
