import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { getApiBaseUrl } from '@/services/api/getApiBaseUrl';
import { nativeDeviceServices } from '@/services/device/nativeDeviceServices';

registerApp({ apiBaseUrl: getApiBaseUrl(), device: nativeDeviceServices });
