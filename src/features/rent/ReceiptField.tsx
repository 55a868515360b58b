import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { useToday } from '@/data/calendarDate';
import { useDatabaseQuery } from '@/data/databaseHooks';
import { useEvidenceItem } from '@/data/evidence/evidenceHooks';
import { type EvidenceItem, listEvidenceItems } from '@/data/evidence/evidenceRepository';
import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { categoryIcons } from '@/ui/categoryIcons';
import { TextField } from '@/ui/form/TextField';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { ExpandingField } from './ExpandingField';
import type { RentFormValues } from './rentForm';

const MAX_CHOICE_COUNT = 5;

/** Rent evidence comes first, and within it the items closest to `date`. */
function findLikelyReceipts(items: EvidenceItem[], date: string, query: string): EvidenceItem[] {
  const searchText = query.trim().toLowerCase();
  return items
    .filter(({ title }) => title.toLowerCase().includes(searchText))
    .map((item) => ({
      item,
      categoryRank: item.category === 'rent' ? 0 : 1,
      distanceMs: Math.abs(
        (item.eventDate ? Date.parse(item.eventDate) : item.addedAt) - Date.parse(date),
      ),
    }))
    .sort((a, b) => a.categoryRank - b.categoryRank || a.distanceMs - b.distanceMs)
    .slice(0, MAX_CHOICE_COUNT)
    .map(({ item }) => item);
}

function ReceiptChoices({ date, onChoose }: { date: string; onChoose: (itemId: string) => void }) {
  const { t, format } = useI18n();
  const items = useDatabaseQuery(['evidence', 'all'], listEvidenceItems);
  const [query, setQuery] = useState('');
  const receipts = findLikelyReceipts(items, date, query);
  return (
    <Column gap="sm">
      {items.length > MAX_CHOICE_COUNT && (
        <TextField label={t('rent.receipt.search')} value={query} onChangeText={setQuery} />
      )}
      {receipts.length === 0 && (
        <Text variant="secondary" color="textSecondary">
          {t(items.length === 0 ? 'rent.receipt.noEvidence' : 'rent.receipt.noMatch')}
        </Text>
      )}
      {receipts.length > 0 && (
        <CardList>
          {receipts.map(({ id, title, kind, category, eventDate }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={[t(`evidence.kinds.${kind}`), eventDate && format.date(eventDate)]
                .filter(Boolean)
                .join(' · ')}
              icon={categoryIcons[category]}
              tone={category}
              onPress={() => onChoose(id)}
            />
          ))}
        </CardList>
      )}
    </Column>
  );
}

export function ReceiptField({ control }: { control: Control<RentFormValues> }) {
  const { t } = useI18n();
  const today = useToday();
  const date = useWatch({ control, name: 'date' });
  const { value, onChange } = useController({ control, name: 'receiptItemId' }).field;
  const receipt = useEvidenceItem(value);
  return (
    <ExpandingField<string>
      label={t('rent.receipt.label')}
      text={receipt?.title ?? null}
      placeholder={t('rent.receipt.choose')}
      icon={Paperclip}
      onChange={onChange}
      renderChoices={(choose) => <ReceiptChoices date={date ?? today} onChoose={choose} />}
    />
  );
}
