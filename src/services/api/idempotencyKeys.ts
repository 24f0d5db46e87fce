export interface WriteRequest {
  method: string;
  url: string;
  body: unknown;
}

/**
 * Chooses the Idempotency-Key of each write. A write without an answer may have been applied, so
 * sending the same body to the same URL again reuses its key and the server applies it only once.
 */
export function createIdempotencyKeys(generateId: () => string) {
  const unansweredWrites = new Map<string, { key: string; serializedBody: string | undefined }>();

  return {
    acquireKey({ method, url, body }: WriteRequest): string {
      // A multipart body cannot be compared, so every upload is a new write.
      if (body instanceof FormData) return generateId();

      const target = `${method} ${url}`;
      const serializedBody = JSON.stringify(body);
      const previous = unansweredWrites.get(target);
      if (previous && previous.serializedBody === serializedBody) return previous.key;

      const key = generateId();
      unansweredWrites.set(target, { key, serializedBody });
      return key;
    },

    /** Ends the reuse of a key, once the server has answered the request that carried it. */
    releaseKey(key: unknown): void {
      for (const [target, write] of unansweredWrites) {
        if (write.key === key) unansweredWrites.delete(target);
      }
    },
  };
}
