import type { ComponentType } from 'react';
import type { AuthService } from './auth/AuthService';
import type { BillingService, BillingSession } from './billing/BillingService';
import type { CrashReporter } from './crash/CrashReporter';
import type { DateTimePickerProps } from './dateTimePicker/DateTimePickerProps';
import type { DocumentService } from './documents/DocumentService';
import type { PhotoFileStore } from './media/PhotoFileStore';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { TextRecognizer } from './ocr/TextRecognizer';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Services whose real adapters need a native module. */
export type DeviceServices = {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documents: DocumentService;
  network: NetworkMonitor;
  photoFiles: PhotoFileStore;
  textRecognizer: TextRecognizer;
};

/** Everything that an entry point hands to `createApp`. */
export type Services = DeviceServices & {
  auth: AuthService;
  crashReporter: CrashReporter;
  createBilling: (session: BillingSession) => BillingService;
  /** Address of the Cloud Functions, without a trailing slash. */
  functionsUrl: string;
  storage: KeyValueStorage;
  supportEmail: string;
};
