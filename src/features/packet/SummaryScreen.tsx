import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { InfoRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

import { loadGenerators } from './loadGenerators';
import { DocumentScreen } from './preview/DocumentScreen';

export function SummaryScreen() {
  const { t } = useI18n();
  const [isStarted, setIsStarted] = useState(false);
  const title = t('packet.summary.title');

  if (isStarted) {
    return (
      <DocumentScreen
        kind="summary"
        title={title}
        generate={(context, options) => loadGenerators().generateSummary(context, options)}
        onClose={() => setIsStarted(false)}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={<Button label={t('packet.summary.create')} onPress={() => setIsStarted(true)} />}
    >
      <EmptyState
        icon={FileText}
        title={t('packet.summary.heading')}
        message={t('packet.summary.message')}
      >
        <CardList>
          <InfoRow icon={CalendarDays} text={t('packet.summary.caseDetails')} />
          <InfoRow icon={ShieldCheck} text={t('packet.summary.answers')} />
          <InfoRow icon={FolderLock} text={t('packet.summary.evidence')} />
        </CardList>
        <Banner icon={Lock} message={t('packet.summary.warning')} />
      </EmptyState>
    </Screen>
  );
}
