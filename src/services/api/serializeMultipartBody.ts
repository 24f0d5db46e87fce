/**
 * A `bodySerializer` for uploads. The generated one turns React Native's file descriptor into a
 * JSON string, because the descriptor is not an instance of Blob.
 */
export function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, string | Blob | undefined>)) {
    if (value !== undefined) formData.append(name, value);
  }
  return formData;
}
