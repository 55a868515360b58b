import type { ReactNode } from 'react';

import { Column, Row } from './layout';
import { Heading, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The large title of a tab. */
export function PageTitle({ title, subtitle, action }: PageTitleProps) {
  const isLargeText = useIsLargeText();
  const subtitleText = subtitle !== undefined && (
    <Text variant="secondary" color="textSecondary">
      {subtitle}
    </Text>
  );
  return (
    <Column>
      <Row gap="sm" justify="space-between" wrap={isLargeText}>
        <Column style={{ flexShrink: 1 }}>
          <Heading variant="largeTitle">{title}</Heading>
          {!isLargeText && subtitleText}
        </Column>
        {action}
      </Row>
      {isLargeText && subtitleText}
    </Column>
  );
}
