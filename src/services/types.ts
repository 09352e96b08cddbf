import type { ComponentType } from 'react';
import type { BillingService } from './billing/types';
import type { DateTimePickerModalProps } from './datePicker/types';
import type { ImagePickerService } from './imagePicker/types';
import type { KeepAwakeService } from './keepAwake/types';
import type { LinkService } from './links/types';
import type { LocaleService } from './locale/types';
import type { NotificationService } from './notifications/types';
import type { PdfService, PdfViewProps } from './pdf/types';
import type { ShareService } from './share/types';
import type { KeyValueStorage } from './storage/types';

/** Everything that the app needs from the device. An entry point builds it. */
export interface Services {
  /** The origin of the API server, without a trailing slash. */
  serverUrl: string;
  /** What exists only on this device: the mutation queue, drafts and preferences. */
  storage: KeyValueStorage;
  /** What can be downloaded again. A separate file, so that damage to it loses no edit. */
  cacheStorage: KeyValueStorage;
  /** Encrypted at rest. It holds the access and refresh tokens. */
  secureStorage: KeyValueStorage;
  billing: BillingService;
  pdf: PdfService;
  share: ShareService;
  notifications: NotificationService;
  imagePicker: ImagePickerService;
  keepAwake: KeepAwakeService;
  locale: LocaleService;
  links: LinkService;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePickerModal: ComponentType<DateTimePickerModalProps>;
}
