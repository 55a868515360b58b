import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { rowStyles, RowTitle } from '@/ui/ListRow';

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
              <View key={id} accessible style={rowStyles.row}>
                <RowTitle title={term} subtitle={meaning} />
              </View>
            ))}
        </CardList>
      )}
    </StateContentScreen>
  );
}
