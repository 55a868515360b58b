import { useRouter } from 'expo-router';

import { useStateContent } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/PageTitle';
import { Screen } from '@/ui/Screen';
import { UnlistedStateNotice } from '@/ui/UnlistedStateNotice';

import { HelpDirectory } from './HelpDirectory';
import { HelpLinks } from './HelpLinks';

export function HelpScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const content = useStateContent();
  if (content) return <HelpDirectory entries={content.helpEntries} />;
  return (
    <Screen>
      <PageTitle title={t('help.title')} />
      <UnlistedStateNotice>
        <Button
          label={t('guidance.clerk.title')}
          onPress={() => router.navigate('/guidance/clerk')}
        />
        <HelpLinks />
      </UnlistedStateNotice>
    </Screen>
  );
}
