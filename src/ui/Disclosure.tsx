import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label: string;
  accessibilityLabel?: string;
  /** `row` heads a row of a `CardList`; `link` sits within a card's text. */
  variant?: 'row' | 'link';
  children: ReactNode;
}

export function Disclosure({
  label,
  accessibilityLabel = label,
  variant = 'row',
  children,
}: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLink = variant === 'link';
  return (
    <View>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.header, !isLink && styles.row]}
      >
        <Text
          variant={isLink ? 'secondary' : 'body'}
          weight="semibold"
          color={isLink ? 'primary' : 'text'}
        >
          {label}
        </Text>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color={isLink ? 'primary' : 'textSecondary'}
          size={20}
        />
      </Touchable>
      {isExpanded && <FadeInView style={styles.content}>{children}</FadeInView>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  row: { justifyContent: 'space-between', gap: spacing.md, paddingVertical: 14 },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
