import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useI18n } from '@/i18n/useI18n';
import { type Tab, TabBar } from '@/ui/TabBar';

export default function TabsLayout() {
  const { t } = useI18n();
  const tabs: Tab[] = [
    { routeName: 'index', label: t('common.tabs.home'), icon: House },
    { routeName: 'dates', label: t('common.tabs.dates'), icon: CalendarDays },
    { routeName: 'evidence', label: t('common.tabs.evidence'), icon: FolderLock },
    { routeName: 'defenses', label: t('common.tabs.defenses'), icon: ShieldCheck },
    { routeName: 'help', label: t('common.tabs.help'), icon: LifeBuoy },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
