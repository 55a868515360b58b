import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import { Banner } from './Banner';
import { FadeInView } from './FadeInView';
import { Column, Row } from './layout';
import { Text } from './Text';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

interface TermChipProps {
  term: string;
  topic: string;
  isExpanded: boolean;
  onPress: () => void;
}

function TermChip({ term, topic, isExpanded, onPress }: TermChipProps) {
  const { t } = useI18n();
  const colors = useColors();
  const backgroundColor = isExpanded ? colors.primary : colors.primaryTint;
  return (
    <Touchable
      accessibilityLabel={t('guidance.termButton', { term, topic })}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        <Text variant="secondary" weight="semibold" color={isExpanded ? 'onPrimary' : 'primary'}>
          {term}
        </Text>
      </View>
    </Touchable>
  );
}

interface TermChipsProps {
  glossary: { id: string; term: string; meaning: string }[];
  termIds: string[];
  /** The title of the text that uses the terms, which makes each button's name distinct. */
  topic: string;
}

/**
 * One button for each term. A tap shows the term's meaning below the buttons, or at large text,
 * where they can fill the screen, below the tapped one.
 */
export function TermChips({ glossary, termIds, topic }: TermChipsProps) {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const terms = glossary.filter(({ id }) => termIds.includes(id));
  if (terms.length === 0) return null;

  const expandedTerm = terms.find(({ id }) => id === expandedId);
  const meaning = expandedTerm && (
    <FadeInView key={expandedTerm.id} style={styles.meaning}>
      <Banner tone="primary" title={expandedTerm.term} message={expandedTerm.meaning} isAnnounced />
    </FadeInView>
  );
  return (
    <Column>
      <Text variant="label" color="textSecondary">
        {t('guidance.termsHint')}
      </Text>
      <Row wrap style={styles.chips}>
        {terms.map(({ id, term }) => (
          <Fragment key={id}>
            <TermChip
              term={term}
              topic={topic}
              isExpanded={id === expandedId}
              onPress={() => setExpandedId(id === expandedId ? null : id)}
            />
            {isLargeText && id === expandedId && meaning}
          </Fragment>
        ))}
      </Row>
      {!isLargeText && meaning}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  chip: { paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radius.card },
  meaning: { width: '100%', marginVertical: spacing.xs },
});
