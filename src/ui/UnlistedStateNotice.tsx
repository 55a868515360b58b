import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { EmptyState } from './EmptyState';

/** Replaces state-specific content for a state that the app does not cover. */
export function UnlistedStateNotice({ children }: { children?: ReactNode }) {
  const { t } = useI18n();
  return (
    <EmptyState
      icon={Landmark}
      title={t('common.unlistedState.title')}
      message={t('common.unlistedState.message')}
    >
      {children}
    </EmptyState>
  );
}
