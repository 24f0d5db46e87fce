import { getDocumentAsync } from 'expo-document-picker';

import type { DeviceServices, DocumentPicker } from '@/services/device/DeviceServices';
import { nativeDeviceServices } from '@/services/device/nativeDeviceServices';

const browserDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = result.assets?.[0]?.file;
    return file ? { name: file.name, sizeInBytes: file.size, file } : null;
  },
};

const doNothing = () => undefined;

/** Storage, network state, links, ids and regional settings already work in a browser. */
export const browserDeviceServices: DeviceServices = {
  ...nativeDeviceServices,
  documentPicker: browserDocumentPicker,
  haptics: { notifySuccess: doNothing, notifyError: doNothing, notifySelection: doNothing },
};
