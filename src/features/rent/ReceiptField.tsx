import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { useToday } from '@/data/calendarDate';
import { useDatabaseQuery } from '@/data/databaseHooks';
import { useEvidenceCounts, useEvidenceItem } from '@/data/evidence/evidenceHooks';
import { formatItemDetails } from '@/data/packet/formatItemDetails';
import { listLikelyReceipts } from '@/data/rent/listLikelyReceipts';
import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';
import { kindIcons } from '@/ui/kindIcons';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { ExpandingField } from './ExpandingField';
import type { RentFormValues } from './rentForm';

const MAX_CHOICE_COUNT = 5;

function ReceiptChoices({ date, onChoose }: { date: string; onChoose: (itemId: string) => void }) {
  const i18n = useI18n();
  const { t } = i18n;
  const itemCount = Object.values(useEvidenceCounts()).reduce((total, count) => total + count);
  const [searchText, setSearchText] = useState('');
  const receipts = useDatabaseQuery(['evidence', 'receipts', date, searchText], (db) =>
    listLikelyReceipts(db, { date, searchText, limit: MAX_CHOICE_COUNT }),
  );
  return (
    <Column gap="sm">
      {itemCount > MAX_CHOICE_COUNT && (
        <TextField
          label={t('rent.receipt.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {receipts.length === 0 && (
        <Text variant="secondary" color="textSecondary">
          {t(itemCount === 0 ? 'rent.receipt.noEvidence' : 'rent.receipt.noMatch')}
        </Text>
      )}
      {receipts.length > 0 && (
        <CardList>
          {receipts.map((item) => (
            <ListRow
              key={item.id}
              title={item.title}
              subtitle={formatItemDetails(item, i18n)}
              icon={kindIcons[item.kind]}
              tone={item.category}
              onPress={() => onChoose(item.id)}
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
