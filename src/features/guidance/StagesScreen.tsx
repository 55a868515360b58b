import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import type { GlossaryTerm, Topic } from '@/content/types';
import { useGuidance } from '@/data/guidance/guidanceHooks';
import { useI18n } from '@/i18n/useI18n';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { Card, CardList } from '@/ui/Card';
import { Disclosure } from '@/ui/Disclosure';
import { Column, Row } from '@/ui/layout';
import { TermChips } from '@/ui/TermChips';
import { Heading, Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';
import { useColors } from '@/ui/useColors';
import { useIsLargeText } from '@/ui/useIsLargeText';

import { StateContentScreen } from './StateContentScreen';

interface StageCardProps {
  stage: Topic;
  glossary: GlossaryTerm[];
  isCurrent: boolean;
}

/** Only the current stage is expanded, so that the whole sequence fits on the screen. */
function StageCard({ stage, glossary, isCurrent }: StageCardProps) {
  const { t } = useI18n();
  const colors = useColors();
  const description = (
    <>
      <Text>{stage.text}</Text>
      <TermChips glossary={glossary} termIds={stage.termIds} topic={stage.title} />
    </>
  );
  if (!isCurrent) {
    return (
      <CardList>
        <Disclosure label={stage.title}>{description}</Disclosure>
      </CardList>
    );
  }
  return (
    <Card style={{ borderColor: colors.primary, borderWidth: 2 }}>
      <Badge label={t('guidance.stages.current')} icon={MapPin} tone="accent" />
      <Heading>{stage.title}</Heading>
      {description}
    </Card>
  );
}

function TimelineRow({ isLast, ...cardProps }: StageCardProps & { isLast: boolean }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const dotStyle = cardProps.isCurrent
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.controlBorder };
  return (
    <Row gap="md" align="stretch">
      {!isLargeText && (
        <Column align="center">
          <View style={[styles.dot, dotStyle]} />
          {!isLast && <View style={[styles.line, { backgroundColor: colors.controlBorder }]} />}
        </Column>
      )}
      <View style={styles.card}>
        <StageCard {...cardProps} />
      </View>
    </Row>
  );
}

export function StagesScreen() {
  const { t } = useI18n();
  const currentStageId = useGuidance()?.stageId;
  return (
    <StateContentScreen title={t('guidance.stages.title')}>
      {({ stages, glossary }) => (
        <>
          <Banner
            message={t(
              currentStageId === undefined ? 'guidance.stages.unknown' : 'guidance.stages.basis',
            )}
          />
          <Column>
            {stages.map((stage) => (
              <TimelineRow
                key={stage.id}
                stage={stage}
                glossary={glossary}
                isCurrent={stage.id === currentStageId}
                isLast={stage === stages.at(-1)}
              />
            ))}
          </Column>
        </>
      )}
    </StateContentScreen>
  );
}

const DOT_OFFSET = 20;

const styles = StyleSheet.create({
  dot: { width: 18, height: 18, marginTop: DOT_OFFSET, borderWidth: 2, borderRadius: radius.pill },
  line: { flex: 1, width: 2, marginBottom: -DOT_OFFSET },
  card: { flex: 1, marginBottom: spacing.md },
});
