import type { DeviceServices } from '@/services/device/DeviceServices';

import { createRequiredContext } from './createRequiredContext';

export const [DeviceServicesContext, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServicesContext');
