import { useRouter } from 'expo-router';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import Settings from 'lucide-react-native/icons/settings';

import { useBackupStatus } from '@/data/backup/useBackupStatus';
import { useCase } from '@/data/case/caseHooks';
import { useCompletedStepIds, useGuidance } from '@/data/guidance/guidanceHooks';
import { isGuidanceUrgent } from '@/data/guidance/selectGuidance';
import { useNextKeyDate } from '@/data/key-dates/keyDatesHooks';
import { useI18n } from '@/i18n/useI18n';
import { IconButton } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { PageTitle } from '@/ui/PageTitle';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';

import { DefensesRow } from './DefensesRow';
import { EvidenceCounts } from './EvidenceCounts';
import { GuidanceCard, UrgentGuidanceCard } from './GuidanceCard';
import { NextDateCard, NoDateCard } from './NextDateCard';

export function HomeScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { state, paperType } = useCase();
  const guidance = useGuidance();
  const completedStepIds = useCompletedStepIds();
  const { shouldOfferBackup } = useBackupStatus();
  const nextDate = useNextKeyDate();

  const isUrgent = isGuidanceUrgent(
    { paperType, steps: guidance?.steps ?? [] },
    { completedStepIds, hasUpcomingDate: nextDate !== null },
  );
  const stateName = t(`common.states.${state}`);
  const paperName = t(`common.paperTypes.${paperType}`);

  return (
    <Screen>
      <PageTitle
        title={t('home.title')}
        subtitle={state === 'OTHER' ? paperName : `${stateName} · ${paperName}`}
        action={
          <IconButton
            accessibilityLabel={t('settings.title')}
            icon={Settings}
            hasBackground
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      {isUrgent && <UrgentGuidanceCard guidance={guidance} />}
      {nextDate ? <NextDateCard keyDate={nextDate} /> : <NoDateCard />}
      {!isUrgent && <GuidanceCard guidance={guidance} />}
      <Section title={t('home.evidence')}>
        <EvidenceCounts />
      </Section>
      <CardList>
        <DefensesRow />
        <ListRow
          icon={Phone}
          title={t('help.title')}
          subtitle={
            state === 'OTHER' ? t('home.contactCourt') : t('home.legalAidIn', { state: stateName })
          }
          onPress={() => router.navigate('/help')}
        />
        {guidance && (
          <ListRow
            icon={Landmark}
            title={t('guidance.courtDay.title')}
            subtitle={t('guidance.courtDay.subtitle')}
            onPress={() => router.navigate('/guidance/court-day')}
          />
        )}
        {shouldOfferBackup && (
          <ListRow
            icon={HardDriveDownload}
            tone="neutral"
            title={t('home.backup.title')}
            subtitle={t('home.backup.subtitle')}
            onPress={() => router.navigate('/backup')}
          />
        )}
      </CardList>
    </Screen>
  );
}
