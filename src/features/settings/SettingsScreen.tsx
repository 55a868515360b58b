import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';

import { CONTENT_LANGUAGES } from '@/content/types';
import { useCase } from '@/data/case/caseHooks';
import { useUpdateSettings } from '@/data/settings/settingsHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useConcurrentAction } from '@/ui/useAction';

import { AppLockSetting } from './AppLockSetting';
import { BackupSetting } from './BackupSetting';

export function SettingsScreen() {
  const { t, language } = useI18n();
  const router = useRouter();
  const { state, paperType } = useCase();
  const updateSettings = useConcurrentAction(useUpdateSettings());

  return (
    <Screen title={t('settings.title')}>
      <CardList>
        <ListRow
          icon={FileText}
          title={t('caseDetails.title')}
          subtitle={t(`common.paperTypes.${paperType}`)}
          onPress={() => router.navigate('/case-details')}
        />
        <ListRow
          icon={MapPin}
          title={t('settings.changeState')}
          subtitle={t(`common.states.${state}`)}
          onPress={() => router.navigate('/settings/state')}
        />
      </CardList>
      <Section title={t('settings.language')}>
        <SegmentedControl
          accessibilityLabel={t('settings.language')}
          choices={CONTENT_LANGUAGES.map((value) => ({
            value,
            label: t(`common.languages.${value}`),
          }))}
          value={language}
          onChange={(value) => updateSettings({ language: value })}
        />
      </Section>
      <Section title={t('settings.privacy')}>
        <AppLockSetting />
      </Section>
      <BackupSetting />
      <Section title={t('settings.aboutSection')}>
        <CardList>
          <ListRow
            icon={Scale}
            title={t('settings.disclaimer')}
            subtitle={t('settings.disclaimerSubtitle')}
            onPress={() => router.navigate('/settings/disclaimer')}
          />
          <ListRow
            icon={Info}
            title={t('settings.about.title')}
            onPress={() => router.navigate('/settings/about')}
          />
        </CardList>
      </Section>
      <Button
        label={t('settings.deleteAll.title')}
        icon={Trash}
        variant="danger"
        onPress={() => router.navigate('/settings/delete')}
      />
    </Screen>
  );
}
