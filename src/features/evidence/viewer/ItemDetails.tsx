import type { ReactNode } from 'react';

import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useI18n } from '@/i18n/useI18n';
import { Badge } from '@/ui/Badge';
import { categoryIcons } from '@/ui/categoryIcons';
import { Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';

import { formatFileDetails } from '../formatItem';

/** `children` follow the title, category and date. */
export function ItemDetails({ item, children }: { item: EvidenceItem; children?: ReactNode }) {
  const i18n = useI18n();
  const { t, format } = i18n;
  const { title, category, eventDate, description } = item;
  return (
    <Column gap="sm">
      <Heading variant="title">{title}</Heading>
      <Row gap="sm" wrap>
        <Badge
          label={t(`common.categories.${category}`)}
          icon={categoryIcons[category]}
          tone={category}
        />
        {eventDate !== null && <Text variant="secondary">{format.weekdayDate(eventDate)}</Text>}
      </Row>
      {children}
      {description !== null && <Text>{description}</Text>}
      <Text variant="label" weight="regular" color="textSecondary">
        {formatFileDetails(i18n, item)}
      </Text>
    </Column>
  );
}
