import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useEvidenceItem, useThumbnailUri } from '@/data/evidence/evidenceHooks';
import type { ImportedFile } from '@/data/evidence/importEvidenceFile';
import type { ImportResult } from '@/data/evidence/importPickedFiles';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { Icon, IconTile } from '@/ui/Icon';
import { joinSentences } from '@/ui/joinSentences';
import { rowStyles, RowTitle } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useIsLocked } from '@/ui/useIsLocked';

import { getResultMessage, getResultsTitle, isSaved } from './resultMessages';

const PREVIEW_SIZE = 48;

const STATUS_APPEARANCES = {
  saved: { icon: CircleCheck, tone: 'success' },
  saved_damaged: { icon: TriangleAlert, tone: 'warning' },
  duplicate: { icon: Copy, tone: 'neutral' },
} as const;

function FailedRow({ title, message }: { title: string; message: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={rowStyles.row}>
      {!isLargeText && <IconTile icon={CircleAlert} tone="danger" size={PREVIEW_SIZE} />}
      <RowTitle title={title} subtitle={message} />
    </View>
  );
}

/** Only its thumbnail tells "Photo 3" from "Photo 4". A problem shows its icon instead. */
function ItemPreview({ status, item }: ImportedFile) {
  const { ImageView } = useServices();
  const isLocked = useIsLocked();
  const uri = useThumbnailUri(status === 'saved' && !isLocked ? item : null);
  if (uri === null) return <IconTile {...STATUS_APPEARANCES[status]} size={PREVIEW_SIZE} />;
  return <ImageView uri={uri} accessibilityLabel="" contentFit="cover" style={styles.preview} />;
}

function ItemRow({ status, item, message }: ImportedFile & { message: string }) {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  // The title changes when the tenant returns from the details form.
  const { id, title } = useEvidenceItem(item.id) ?? item;
  const formName = status === 'duplicate' ? 'edit' : 'details';
  return (
    <Touchable
      accessibilityLabel={joinSentences([title, message])}
      onPress={() => router.navigate(`/evidence/${id}/${formName}`)}
      style={rowStyles.row}
    >
      {!isLargeText && <ItemPreview status={status} item={item} />}
      <RowTitle title={title} subtitle={message} />
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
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

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radius.control },
});
