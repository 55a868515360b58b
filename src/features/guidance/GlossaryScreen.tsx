import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { StateContentScreen } from './StateContentScreen';

export function GlossaryScreen() {
  const { t, locale } = useI18n();
  const collator = new Intl.Collator(locale);
  return (
    <StateContentScreen title={t('guidance.glossary.title')}>
      {({ glossary }) => (
        <CardList>
          {[...glossary]
            .sort((first, second) => collator.compare(first.term, second.term))
            .map(({ id, term, meaning }) => (
              <Column key={id} style={{ paddingVertical: spacing.md }}>
                <Heading>{term}</Heading>
                <Text color="textSecondary">{meaning}</Text>
              </Column>
            ))}
        </CardList>
      )}
    </StateContentScreen>
  );
}
