import type { ComponentType } from 'react';

import type { Authenticator } from './createAuthenticator';
import type { PrinterTransport } from './printerTransport';

type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export type SharedFile = { name: string; mimeType: string; content: string | Uint8Array<ArrayBuffer> };

export type PickedFile = {
  name: string;
  byteCount?: number;
  /** The value of a multipart field. React Native uploads the file at `uri`. */
  formValue: { uri: string; name: string; type: string } | Blob;
};

export type PhotoSource = 'camera' | 'library';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  /** 'YYYY-MM-DD' in date mode, 'HH:mm' in time mode. `onPick` receives the same format. */
  value: string;
  onPick: (value: string) => void;
  /** Called when the picker has closed, with or without a preceding `onPick`. */
  onClose: () => void;
};

/** What the app needs from its environment. The entry point constructs it; components call `useServices`. */
export type Services = {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  /** A fetch whose response body is a stream, for server-sent events. */
  fetch: StreamingFetch;
  secureStorage: SecureStorage;
  authenticator: Authenticator;
  printerTransport: PrinterTransport;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
  /** Writes the file and opens the system share sheet with it. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the system file picker. Resolves to null when it is cancelled. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves to a JPEG or PNG of at most LIMITS.photoSide pixels a side, or to null when it is cancelled. */
  pickPhoto: (source: PhotoSource) => Promise<PickedFile | 'permissionDenied' | null>;
  /** Deletes the copies that shareFile, pickFile and pickPhoto leave on the device. */
  deleteCachedFiles: () => Promise<void>;
  /** Resolves to false when the dialog is cancelled or dismissed. */
  showConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Opens when it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
