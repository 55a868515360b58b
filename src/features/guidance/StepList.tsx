import { type Href, useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import type { GuidanceStep, StepAction } from '@/content/types';
import { useCompletedStepIds, useSetStepCompleted } from '@/data/guidance/guidanceHooks';
import { useI18n } from '@/i18n/useI18n';
import { LinkButton } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { Checkbox } from '@/ui/Checkbox';
import { joinSentences } from '@/ui/joinSentences';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useConcurrentAction } from '@/ui/useAction';

/** A tab lies beneath this screen, so the router reaches it by dismissing. */
const DESTINATIONS: Record<StepAction, { href: Href; method: 'navigate' | 'dismissTo' }> = {
  add_date: { href: '/dates/new', method: 'navigate' },
  ask_clerk: { href: '/guidance/clerk', method: 'navigate' },
  call_legal_aid: { href: '/help', method: 'dismissTo' },
  save_paper: { href: '/evidence/add?category=notices', method: 'navigate' },
  add_rent_evidence: { href: '/evidence/add?category=rent', method: 'navigate' },
  check_defenses: { href: '/defenses', method: 'dismissTo' },
  prepare_court_day: { href: '/guidance/court-day', method: 'navigate' },
  edit_case: { href: '/case-details', method: 'navigate' },
};

function StepLink({ action, stepText }: { action: StepAction; stepText: string }) {
  const { t } = useI18n();
  const router = useRouter();
  const { href, method } = DESTINATIONS[action];
  const label = t(`guidance.actions.${action}`);
  return (
    <View style={styles.link}>
      <LinkButton
        label={label}
        accessibilityLabel={joinSentences([label, stepText])}
        icon={ArrowRight}
        onPress={() => router[method](href)}
      />
    </View>
  );
}

export function StepList({ steps }: { steps: GuidanceStep[] }) {
  const completedStepIds = useCompletedStepIds();
  const setStepCompleted = useConcurrentAction(useSetStepCompleted());
  return (
    <CardList>
      {steps.map(({ id, text, action }) => {
        const isChecked = completedStepIds.includes(id);
        return (
          <View key={id} style={styles.step}>
            <Checkbox
              label={text}
              isChecked={isChecked}
              onChange={(isCompleted) => setStepCompleted({ stepId: id, isCompleted })}
            >
              <Text color={isChecked ? 'textSecondary' : 'text'}>{text}</Text>
            </Checkbox>
            {action && <StepLink action={action} stepText={text} />}
          </View>
        );
      })}
    </CardList>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.xs },
  // Aligns the link with the checkbox's text.
  link: { marginLeft: 40, marginTop: -spacing.md },
});
