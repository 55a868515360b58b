import { useRouter } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';

import type { WrittenBackup } from '@/data/backup/writeBackup';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

const MAX_LISTED_ITEMS = 10;

export function UnreadableItems({ items }: { items: WrittenBackup['unreadableItems'] }) {
  const { t } = useI18n();
  const router = useRouter();
  const unlistedCount = items.length - MAX_LISTED_ITEMS;
  return (
    <>
      <Banner
        title={t('backup.result.unreadableTitle', { count: items.length })}
        message={t('backup.result.unreadableMessage', { count: items.length })}
        isAnnounced
      />
      <CardList>
        {items.slice(0, MAX_LISTED_ITEMS).map(({ id, title }) => (
          <ListRow
            key={id}
            icon={FileX}
            tone="warning"
            title={title}
            onPress={() => router.navigate({ pathname: '/evidence/[id]', params: { id } })}
          />
        ))}
      </CardList>
      {unlistedCount > 0 && (
        <Text color="textSecondary" align="center">
          {t('backup.result.moreUnreadable', { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}
