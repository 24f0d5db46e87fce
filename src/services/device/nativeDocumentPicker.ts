import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './DeviceServices';

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    // React Native's FormData takes this descriptor where the web standard takes a Blob.
    const descriptor = {
      uri: asset.uri,
      name: asset.name,
      type: asset.mimeType ?? 'application/octet-stream',
    };
    return { name: asset.name, sizeInBytes: asset.size, file: descriptor as unknown as Blob };
  },
};
