import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useStartup } from '@/data/startup/storageContext';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { TextField } from '@/ui/form/TextField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function DeleteAllScreen() {
  const { t } = useI18n();
  const { deleteAllData } = useStartup();
  const [typedWord, setTypedWord] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const word = t('settings.deleteAll.word');

  function startDeletion() {
    setIsDeleting(true);
    // The app restarts at Welcome, or at the recovery screen if anything is left.
    void deleteAllData();
  }

  return (
    <Screen
      title={t('settings.deleteAll.shortTitle')}
      footer={
        <Button
          label={t('settings.deleteAll.confirm')}
          variant="danger"
          isDisabled={typedWord.trim().toUpperCase() !== word}
          isBusy={isDeleting}
          onPress={startDeletion}
        />
      }
    >
      <EmptyState
        icon={Trash}
        tone="danger"
        title={t('settings.deleteAll.heading')}
        message={t('settings.deleteAll.message')}
      >
        <TextField
          label={t('settings.deleteAll.field', { word })}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Text variant="secondary" color="textSecondary">
          {t('settings.deleteAll.notDeleted')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
