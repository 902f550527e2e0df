import type { DownloadedFile, Language } from '@aulario/contract';
import type { ComponentType } from 'react';
import type { TransportResponse } from './transport';

export type Unsubscribe = () => void;

/** Holds the refresh token, and nothing else. */
export interface Keystore {
  read(): Promise<string | null>;
  write(refreshToken: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the present state soon after subscribing, then each change. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

/** The `aulario://` addresses that open the app. */
export interface Links {
  initial(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  bytes: number;
  /** Otherwise the phone's copy is deleted once an upload is accepted. */
  sentRepeatedly?: boolean;
}

/** A spreadsheet is CSV or xlsx, and an attachment is PDF, JPEG or PNG. */
export type FileKind = 'spreadsheet' | 'attachment';

export type FileOutcome =
  | { kind: 'picked'; file: PickedFile }
  | { kind: 'cancelled' | 'unavailable' | 'wrong_format' };

export type PhotoOutcome =
  | { kind: 'picked'; photo: PickedFile }
  | {
      kind:
        'cancelled' | 'denied' | 'unavailable' | 'too_large' | 'wrong_format';
    };

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  files: Record<string, PickedFile>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export interface TextToShare {
  title: string;
  fileName: string;
  text: string;
}

/** Shown for as long as it is mounted. Dates are plain: `2027-02-09`. */
export interface DatePickerProps {
  label: string;
  value: string;
  language: Language;
  confirmLabel: string;
  cancelLabel: string;
  onPick(date: string): void;
  onCancel(): void;
}

export interface LocalAlert {
  id: string;
  title: string;
  body: string;
  link: string;
}

export interface ScheduledAlert extends LocalAlert {
  at: Date;
}

export interface LocalAlerts {
  /** Resolves to whether the person allows alerts. */
  askPermission(): Promise<boolean>;
  show(alert: LocalAlert): Promise<void>;
  /** Replaces everything scheduled before. */
  schedule(alerts: readonly ScheduledAlert[]): Promise<void>;
  /** Removes shown and scheduled alerts, as at sign-out. */
  clear(): Promise<void>;
  /** Also fires for the alert that started the app. */
  onOpen(listener: (link: string) => void): Unsubscribe;
}

/** What only a phone can do. An entry point hands one to `<App>`. */
export interface Device {
  /** As shown in the list of signed-in devices. */
  name: string;
  /** The system's language tag, such as `es-CO`. */
  locale: string;
  keystore: Keystore;
  storage: DeviceStorage;
  connectivity: Connectivity;
  links: Links;
  alerts: LocalAlerts;
  DatePicker: ComponentType<DatePickerProps>;
  pickPhoto(source: 'camera' | 'gallery'): Promise<PhotoOutcome>;
  pickFile(kind: FileKind): Promise<FileOutcome>;
  upload(request: UploadRequest): Promise<TransportResponse>;
  /** Lets the person keep or share it, and leaves no copy. Resolves to false if they cancel. */
  saveFile(file: DownloadedFile): Promise<boolean>;
  shareText(content: TextToShare): Promise<void>;
  copyText(text: string): void;
  /** Hands an address to another app. Resolves to false if none takes it. */
  openAddress(url: string): Promise<boolean>;
}
