import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { DeviceServices } from './DeviceServices';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeHaptics } from './nativeHaptics';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';

export const nativeDeviceServices: DeviceServices = {
  keyValueStore: AsyncStorage,
  network: nativeNetworkMonitor,
  haptics: nativeHaptics,
  documentPicker: nativeDocumentPicker,
  openUrl: (url) => Linking.openURL(url),
  generateId: randomUUID,
  getRegionalSettings: () => ({
    currency: getLocales()[0]?.currencyCode ?? undefined,
    timeZone: getCalendars()[0]?.timeZone ?? undefined,
  }),
};
