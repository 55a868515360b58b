import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useCase, useStateContent, useUpdateCase } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { LinkButton } from '@/ui/Button';
import { Divider } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';
import { Icon } from '@/ui/Icon';
import { joinSentences } from '@/ui/joinSentences';
import { rowStyles, RowTitle } from '@/ui/ListRow';
import { Screen, screenStyles } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useAction } from '@/ui/useAction';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { BOROUGH_NAMES, searchCounties } from './searchCounties';

export function CountyScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { state, county: savedCounty } = useCase();
  const counties = useStateContent()?.counties ?? [];
  const updateCase = useUpdateCase();
  const [query, setQuery] = useState('');
  const aliases = state === 'NY' ? BOROUGH_NAMES : {};
  const matchingCounties = searchCounties(counties, query, aliases);
  useAnnouncement(matchingCounties.length === 0 ? t('help.county.noMatch') : undefined);

  const saveCounty = useAction(async (county: string | null) => {
    await updateCase({ county });
    router.back();
  });

  return (
    <Screen title={t('help.county.title')} isScrollable={false}>
      <View style={styles.search}>
        <TextField
          label={t('help.county.search')}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </View>
      <FlashList
        data={matchingCounties}
        keyExtractor={(county) => county}
        renderScrollComponent={KeyboardAwareScrollView}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          savedCounty === null ? null : (
            <LinkButton label={t('help.county.clear')} onPress={() => saveCounty(null)} />
          )
        }
        ListEmptyComponent={<Text color="textSecondary">{t('help.county.noMatch')}</Text>}
        renderItem={({ item: county }) => (
          <Touchable
            role="radio"
            aria-checked={county === savedCounty}
            accessibilityLabel={joinSentences([county, aliases[county]])}
            onPress={() => saveCounty(county)}
            style={rowStyles.row}
          >
            <RowTitle title={county} subtitle={aliases[county]} />
            {county === savedCounty && <Icon icon={Check} color="primary" />}
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
