import type { I18n } from '@/i18n/getI18n';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Database } from '@/platform/storageServices';

export interface KeyDateContext {
  db: Database;
  services: Pick<PlatformServices, 'notifications' | 'calendar' | 'clock' | 'cipher'>;
  i18n: I18n;
}
