import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconTile } from './Icon';
import { Column } from './layout';
import { Heading, Text } from './Text';
import { spacing, type Tone } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Examples and the first action. */
  children?: ReactNode;
}

/** Explains an empty list, an outcome or a failure. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="lg" style={{ paddingTop: spacing.xl }}>
      <Column gap="sm" align="center">
        <IconTile icon={icon} tone={tone} size={96} />
        <Heading variant="title" align="center" style={{ marginTop: spacing.md }}>
          {title}
        </Heading>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
