import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { REQUEST_TIMEOUT_MS } from '@/services/api/createAxiosInstance';
import {
  commitImport,
  createImport,
  previewImport,
  type ImportOptions,
  type ImportPreview,
} from '@/services/api/generated';
import { serializeMultipartBody } from '@/services/api/serializeMultipartBody';
import type { PickedDocument } from '@/services/device/DeviceServices';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
const TIMEOUT_MS_PER_MEGABYTE = 60_000;

/** An uploaded file with the server's latest preview of it. */
export interface ImportUpload {
  document: PickedDocument;
  preview: ImportPreview;
}

interface UploadInput extends Pick<ImportOptions, 'kind' | 'locationId' | 'vendorId'> {
  document: PickedDocument;
}

/** Extends the usual timeout in proportion to the file, because a timeout cancels the commit. */
function getTimeout({ sizeInBytes = 0 }: PickedDocument): number {
  return (
    REQUEST_TIMEOUT_MS + Math.round((sizeInBytes / BYTES_PER_MEGABYTE) * TIMEOUT_MS_PER_MEGABYTE)
  );
}

export function useCreateImport() {
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const mutation = useMutation({
    async mutationFn({ document, ...options }: UploadInput) {
      setUploadedFraction(0);
      const { data: preview } = await createImport({
        body: { file: document.file, ...options },
        bodySerializer: serializeMultipartBody,
        timeout: getTimeout(document),
        onUploadProgress: ({ progress = 0 }) => setUploadedFraction(progress),
      });
      return { document, preview } satisfies ImportUpload;
    },
    meta: { skipsInvalidation: true },
  });
  return { mutation, uploadedFraction };
}

export function usePreviewImport({ document, preview }: ImportUpload) {
  return useMutation({
    mutationFn: async (body: ImportOptions) =>
      (await previewImport({ path: { id: preview.id }, body, timeout: getTimeout(document) })).data,
    meta: { skipsInvalidation: true },
  });
}

/**
 * Sends the options of the displayed preview. The server's stored options can be newer, when the
 * response to a later preview was lost.
 */
export function useCommitImport({ document, preview }: ImportUpload) {
  return useMutation({
    async mutationFn(skipInvalidRows: boolean) {
      const body: ImportOptions = {
        kind: preview.kind,
        locationId: preview.locationId,
        vendorId: preview.vendorId,
        columns: preview.columns.map(({ index, field }) => ({ index, field })),
        answers: Object.fromEntries(preview.questions.map(({ key, answer = '' }) => [key, answer])),
        skipInvalidRows,
      };
      const path = { id: preview.id };
      return (await commitImport({ path, body, timeout: getTimeout(document) })).data;
    },
  });
}
