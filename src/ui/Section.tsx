import type { ReactNode } from 'react';

import { Column } from './layout';
import { Heading } from './Text';
import { spacing } from './tokens';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="md" style={{ marginTop: spacing.xs }}>
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}
