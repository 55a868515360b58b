import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { HELP_ENTRY_TYPES, type HelpEntry } from '@/content/types';
import { useCase } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { LinkButton } from '@/ui/Button';
import { PickerButton } from '@/ui/form/PickerButton';
import { Column } from '@/ui/layout';
import { PageTitle } from '@/ui/PageTitle';
import { Screen, screenStyles } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Heading } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { HelpEntryCard } from './HelpEntryCard';
import { HelpLinks } from './HelpLinks';
import { sortHelpEntries } from './sortHelpEntries';

const SECTIONS = ['all', ...HELP_ENTRY_TYPES] as const;

export function HelpDirectory({ entries }: { entries: HelpEntry[] }) {
  const { t } = useI18n();
  const router = useRouter();
  const { state, county } = useCase();
  const parameters = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((value) => value === parameters.section) ?? 'all';

  const sortedEntries = sortHelpEntries(entries, county);
  // A string is a section title.
  const items = HELP_ENTRY_TYPES.filter((type) => section === 'all' || section === type).flatMap(
    (type) => [t(`help.sections.${type}`), ...sortedEntries.filter((entry) => entry.type === type)],
  );

  return (
    <Screen isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <Column gap="md">
            <PageTitle
              title={t('help.title')}
              subtitle={t('help.subtitle', { state: t(`common.states.${state}`) })}
            />
            <HelpLinks />
            <PickerButton
              label={t('help.county.title')}
              text={county === null ? null : t('help.county.name', { county })}
              placeholder={t('help.county.placeholder')}
              icon={MapPin}
              hasChevron
              onPress={() => router.navigate('/county')}
            />
            <SegmentedControl
              accessibilityLabel={t('help.sectionsLabel')}
              choices={SECTIONS.map((value) => ({ value, label: t(`help.sections.${value}`) }))}
              value={section}
              onChange={(value) => router.setParams({ section: value })}
            />
          </Column>
        }
        ListFooterComponent={
          <LinkButton
            label={t('settings.about.title')}
            onPress={() => router.navigate('/settings/about')}
          />
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            {typeof item === 'string' ? (
              <Heading variant="title" style={styles.sectionTitle}>
                {item}
              </Heading>
            ) : (
              <HelpEntryCard entry={item} />
            )}
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
  sectionTitle: { paddingTop: spacing.xs },
});
