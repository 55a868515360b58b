import { Stack, useIsFocused, useRouter } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import type { MediaViewProps } from '@/platform/views';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { TaskProgress } from '@/ui/TaskProgress';
import { spacing } from '@/ui/tokens';
import { useColors } from '@/ui/useColors';

import { isLargeFile } from './isLargeFile';
import { ItemDetails } from './ItemDetails';
import { type DecryptedFile, useDecryptedFile } from './useDecryptedFile';
import { type Problem, ViewerProblem } from './ViewerProblem';
import { ViewerToolbar } from './ViewerToolbar';
import { ZoomablePhoto } from './ZoomablePhoto';

function MediaView({ kind, ...props }: MediaViewProps & Pick<EvidenceItem, 'kind'>) {
  const { PdfView, VideoView } = useServices();
  const isFocused = useIsFocused();
  if (kind === 'photo') return <ZoomablePhoto {...props} />;
  // A covered video must stop playing, and iOS supports one PDF view at a time.
  if (!isFocused) return null;
  return kind === 'pdf' ? <PdfView {...props} /> : <VideoView {...props} />;
}

function getProblem(file: DecryptedFile, hasViewFailed: boolean): Problem | null {
  if (file.status === 'failed') return file.failure;
  if (file.status === 'loading' || !hasViewFailed) return null;
  const { pdfCondition } = file;
  return pdfCondition === null || pdfCondition === 'intact' ? 'undisplayable' : pdfCondition;
}

export function FileViewer({ item, onDelete }: { item: EvidenceItem; onDelete: () => void }) {
  const { t } = useI18n();
  const router = useRouter();
  const colors = useColors();
  const { file, retry } = useDecryptedFile(item);
  const [hasViewFailed, setHasViewFailed] = useState(false);
  const problem = getProblem(file, hasViewFailed);
  const title = t(`evidence.kinds.${item.kind}`);
  const toolbar = <ViewerToolbar item={item} onDelete={onDelete} />;

  if (problem !== null) {
    const isUnreadable = problem === 'unreadable';
    const canRetry = file.status === 'failed' && !isUnreadable;
    const deleteButton = (
      <Button label={t('evidence.deletion.action')} variant="danger" onPress={onDelete} />
    );
    return (
      <Screen title={title} footer={isUnreadable ? deleteButton : toolbar}>
        <ViewerProblem problem={problem} onRetry={canRetry ? retry : undefined} />
        <Card>
          <ItemDetails item={item} />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen title={title} isScrollable={false} footer={toolbar}>
      {/* From iOS 26, a swipe anywhere closes the screen, also one that pans a zoomed photo. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View
        style={[
          styles.media,
          { backgroundColor: item.kind === 'pdf' ? colors.surfaceMuted : colors.media },
        ]}
      >
        {file.status === 'loading' && isLargeFile(item) && (
          <View style={styles.padded}>
            <TaskProgress
              label={t('evidence.viewer.opening')}
              fraction={file.fraction}
              onCancel={() => router.back()}
            />
          </View>
        )}
        {file.status === 'ready' && (
          <MediaView
            kind={item.kind}
            uri={file.uri}
            accessibilityLabel={item.title}
            onError={() => setHasViewFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <ScrollView tabIndex={0} style={styles.details} contentContainerStyle={styles.padded}>
        <ItemDetails item={item}>
          {file.status === 'ready' && file.pdfCondition === 'damaged' && (
            <Banner
              title={t('evidence.viewer.problems.damaged.title')}
              message={t('evidence.viewer.problems.damaged.message')}
            />
          )}
        </ItemDetails>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  media: { flex: 1, justifyContent: 'center' },
  details: { flexGrow: 0, maxHeight: '38%' },
  padded: { paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
