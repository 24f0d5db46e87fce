export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and every later change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Haptics {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}

export interface PickedDocument {
  name: string;
  sizeInBytes?: number;
  /** The file as a multipart value. Send it with `serializeMultipartBody`. */
  file: Blob;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}

export interface RegionalSettings {
  /** ISO 4217 code. */
  currency?: string;
  /** IANA time zone name. */
  timeZone?: string;
}

/** Every device API that the app uses. An entry point chooses the implementations. */
export interface DeviceServices {
  keyValueStore: KeyValueStore;
  network: NetworkMonitor;
  haptics: Haptics;
  documentPicker: DocumentPicker;
  /** Hands a URL to the system, which shows it in the browser or a document viewer. */
  openUrl(url: string): Promise<void>;
  generateId(): string;
  getRegionalSettings(): RegionalSettings;
}
