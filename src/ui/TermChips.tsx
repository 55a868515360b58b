import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import { Banner } from './Banner';
import { FadeInView } from './FadeInView';
import { Column, Row } from './layout';
import { Text } from './Text';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface TermChipsProps {
  glossary: { id: string; term: string; meaning: string }[];
  termIds: string[];
  /** The title of the text that uses the terms, which makes each button's name distinct. */
  topic: string;
}

/** One button for each term. A tap shows the term's meaning below the buttons. */
export function TermChips({ glossary, termIds, topic }: TermChipsProps) {
  const { t } = useI18n();
  const colors = useColors();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const terms = glossary.filter(({ id }) => termIds.includes(id));
  const expandedTerm = terms.find(({ id }) => id === expandedId);
  if (terms.length === 0) return null;

  return (
    <Column>
      <Text variant="label" color="textSecondary">
        {t('guidance.termsHint')}
      </Text>
      <Row wrap style={styles.chips}>
        {terms.map(({ id, term }) => {
          const isExpanded = id === expandedId;
          return (
            <Touchable
              key={id}
              accessibilityLabel={t('guidance.termButton', { term, topic })}
              aria-expanded={isExpanded}
              onPress={() => setExpandedId(isExpanded ? null : id)}
              style={styles.target}
            >
              <View
                style={[
                  styles.chip,
                  { backgroundColor: isExpanded ? colors.primary : colors.primaryTint },
                ]}
              >
                <Text
                  variant="secondary"
                  weight="semibold"
                  color={isExpanded ? 'onPrimary' : 'primary'}
                >
                  {term}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
      {expandedTerm && (
        <FadeInView key={expandedTerm.id}>
          <Banner
            tone="primary"
            title={expandedTerm.term}
            message={expandedTerm.meaning}
            isAnnounced
          />
        </FadeInView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  chip: { paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radius.card },
});
