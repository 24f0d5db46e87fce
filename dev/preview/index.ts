import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { getServerPort } from '@dev/ports';

import { browserDeviceServices } from './browserDeviceServices';

// Deriving the address at run time lets one export serve any pair of ports.
const { hostname, port } = window.location;

registerApp({
  apiBaseUrl: `http://${hostname}:${getServerPort(Number(port))}`,
  device: browserDeviceServices,
});
