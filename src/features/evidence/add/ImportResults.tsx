import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useEvidenceItem } from '@/data/evidence/evidenceHooks';
import type { ImportedFile } from '@/data/evidence/importEvidenceFile';
import type { ImportFailure, ImportResult } from '@/data/evidence/importPickedFiles';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { joinSentences } from '@/ui/joinSentences';
import { ListRow, rowStyles, RowTitle } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsLargeText } from '@/ui/useIsLargeText';

const STATUS_APPEARANCES = {
  saved: { icon: CircleCheck, tone: 'success' },
  saved_damaged: { icon: TriangleAlert, tone: 'warning' },
  duplicate: { icon: Copy, tone: 'neutral' },
} as const;

function getFailureMessage(t: TFunction, failure: ImportFailure): string {
  if (failure === 'device_error') return t('common.saveFailed');
  if (failure === 'not_enough_space') {
    return joinSentences([t('common.notEnoughSpace'), t('evidence.freeSpaceHint')]);
  }
  return t(`evidence.import.failures.${failure}`);
}

function getResultMessage(t: TFunction, result: ImportResult): string {
  if (result.status === 'failed') return getFailureMessage(t, result.failure);
  const category = t(`common.categories.${result.item.category}`);
  return t(`evidence.import.statuses.${result.status}`, { category });
}

function isSaved({ status }: ImportResult): boolean {
  return status === 'saved' || status === 'saved_damaged';
}

export function getResultsTitle(t: TFunction, results: ImportResult[]): string {
  const savedCount = results.filter(isSaved).length;
  if (savedCount === 0) return t('evidence.import.notAdded');
  return t('evidence.import.summary', { savedCount, totalCount: results.length });
}

function FailedRow({ title, message }: { title: string; message: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={rowStyles.row}>
      {!isLargeText && <IconTile icon={CircleAlert} tone="danger" />}
      <RowTitle title={title} subtitle={message} />
    </View>
  );
}

function ItemRow({ status, item: importedItem, message }: ImportedFile & { message: string }) {
  const router = useRouter();
  // The title changes when the tenant returns from the details form.
  const { id, title } = useEvidenceItem(importedItem.id) ?? importedItem;
  return (
    <ListRow
      title={title}
      subtitle={message}
      {...STATUS_APPEARANCES[status]}
      onPress={() =>
        router.navigate(`/evidence/${id}/${status === 'duplicate' ? 'edit' : 'details'}`)
      }
    />
  );
}

interface ImportResultsProps {
  results: ImportResult[];
  onChooseAgain: () => void;
}

export function ImportResults({ results, onChooseAgain }: ImportResultsProps) {
  const { t } = useI18n();
  const router = useRouter();
  const rows = results.map((result, index) => ({
    result,
    fileNumber: index + 1,
    message: getResultMessage(t, result),
  }));
  const problemRows = rows.filter(({ result }) => result.status !== 'saved');
  const savedRows = rows.filter(({ result }) => result.status === 'saved');
  const hasSavedFile = results.some(isSaved);
  useAnnouncement(joinSentences([getResultsTitle(t, results), problemRows[0]?.message]));

  return (
    <>
      {hasSavedFile && <Text color="textSecondary">{t('evidence.import.tapHint')}</Text>}
      <CardList>
        {[...problemRows, ...savedRows].map(({ result, fileNumber, message }) =>
          result.status === 'failed' ? (
            <FailedRow
              key={fileNumber}
              title={result.fileName ?? t('evidence.import.unnamedFile', { number: fileNumber })}
              message={message}
            />
          ) : (
            <ItemRow key={fileNumber} status={result.status} item={result.item} message={message} />
          ),
        )}
      </CardList>
      {hasSavedFile ? (
        <Button label={t('common.done')} onPress={() => router.back()} />
      ) : (
        <Button label={t('evidence.import.chooseAnother')} onPress={onChooseAgain} />
      )}
    </>
  );
}
