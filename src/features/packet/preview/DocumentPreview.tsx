import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { ErrorBanner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Card';
import { joinSentences } from '@/ui/joinSentences';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useAction } from '@/ui/useAction';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useColors } from '@/ui/useColors';
import { useConfirmShare } from '@/ui/useConfirm';
import { useIsLocked } from '@/ui/useIsLocked';

import type { Volume } from '../documentTypes';
import { StepButton } from '../StepButton';
import { shareVolume } from './shareVolume';

/** In English, like the documents. */
const FILE_TITLES = { packet: 'Exhibit packet', summary: 'Private summary for legal aid' };

export type DocumentKind = keyof typeof FILE_TITLES;

function PdfArea({ uri }: { uri: string }) {
  const { t } = useI18n();
  const { PdfView } = useServices();
  const isLocked = useIsLocked();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={[styles.fill, { backgroundColor: useColors().surfaceMuted }]}>
      {hasFailed && (
        <ScrollView contentContainerStyle={styles.details}>
          <ErrorBanner message={t('packet.preview.viewFailed')} />
        </ScrollView>
      )}
      {!hasFailed && !isLocked && (
        <PdfView
          uri={uri}
          accessibilityLabel={t('packet.preview.label')}
          onError={() => setHasFailed(true)}
          style={styles.fill}
        />
      )}
    </View>
  );
}

interface DocumentPreviewProps {
  kind: DocumentKind;
  title: string;
  volumes: Volume[];
}

export function DocumentPreview({ kind, title, volumes }: DocumentPreviewProps) {
  const { t } = useI18n();
  const services = useServices();
  const confirmShare = useConfirmShare();
  const [volumeIndex, setVolumeIndex] = useState(0);
  const volume = volumes[volumeIndex];
  if (!volume) throw new Error(`volumes has no element at index ${volumeIndex}`);

  const number = volumeIndex + 1;
  const volumeCount = volumes.length;
  const volumeLabel = volumeCount > 1 && t('packet.preview.volume', { number, volumeCount });
  const pageLabel = t('packet.preview.pageCount', { count: volume.pageCount });
  useAnnouncement(joinSentences([t('packet.preview.label'), volumeLabel, pageLabel]));

  const share = useAction(async () => {
    if (!(await confirmShare())) return;
    const suffix = volumeCount > 1 ? `, volume ${number} of ${volumeCount}` : '';
    await shareVolume(services, volume.uri, FILE_TITLES[kind] + suffix);
  }, t('packet.preview.shareFailed'));

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={<Button label={t('packet.preview.share')} icon={Printer} onPress={share} />}
    >
      <ScrollView tabIndex={0} style={styles.detailsArea} contentContainerStyle={styles.details}>
        {volumeLabel && (
          <Row justify="space-between">
            <StepButton
              accessibilityLabel={t('packet.preview.previousVolume')}
              icon={ChevronLeft}
              isDisabled={number === 1}
              onPress={() => setVolumeIndex(volumeIndex - 1)}
            />
            <Heading align="center">{volumeLabel}</Heading>
            <StepButton
              accessibilityLabel={t('packet.preview.nextVolume')}
              icon={ChevronRight}
              isDisabled={number === volumeCount}
              onPress={() => setVolumeIndex(volumeIndex + 1)}
            />
          </Row>
        )}
        <Text weight="semibold">{pageLabel}</Text>
        <Text variant="secondary" color="textSecondary">
          {joinSentences([
            volumeLabel && t('packet.preview.volumeAdvice'),
            t(`packet.preview.advice.${kind}`),
          ])}
        </Text>
      </ScrollView>
      <Divider />
      <PdfArea key={volume.uri} uri={volume.uri} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // At large text sizes the details scroll, so that the pages keep most of the screen.
  detailsArea: { flexGrow: 0, maxHeight: '40%' },
  details: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
