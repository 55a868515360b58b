import { useQuery } from '@tanstack/react-query';

import { useSettings, useUpdateSettings } from '@/data/settings/settingsHooks';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';
import { useAction } from '@/ui/useAction';

export function AppLockSetting() {
  const { t } = useI18n();
  const { authenticator } = useServices();
  const { appLock } = useSettings();
  const updateSettings = useUpdateSettings();
  const { data: hasPasscode, refetch: refetchPasscode } = useQuery({
    queryKey: ['passcode'],
    queryFn: () => authenticator.hasPasscode(),
    gcTime: 0,
  });

  const changeAppLock = useAction(async (isOn: boolean) => {
    const result = await authenticator.authenticate(t('settings.appLock.prompt'));
    await refetchPasscode();
    if (result === 'success' || (result === 'no_passcode' && !isOn))
      await updateSettings({ appLock: isOn });
  });

  return (
    <>
      <CardList>
        <SwitchRow
          title={t('settings.appLock.title')}
          subtitle={t('settings.appLock.subtitle')}
          isOn={appLock}
          onChange={changeAppLock}
        />
      </CardList>
      {hasPasscode === false && <Banner message={t('settings.appLock.noPasscode')} />}
    </>
  );
}
