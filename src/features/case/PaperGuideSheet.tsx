import { Redirect, useLocalSearchParams } from 'expo-router';

import { useStateContent } from '@/data/case/caseHooks';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useCloseScreen } from '@/ui/useCloseScreen';

import { findFieldLocation } from './findFieldLocation';
import { PaperDrawing } from './PaperDrawing';

export function PaperGuideSheet() {
  const { t } = useI18n();
  const closeSheet = useCloseScreen();
  const { paperType, field } = useLocalSearchParams<{ paperType: string; field: string }>();
  const location = findFieldLocation(useStateContent(), paperType, field);
  if (!location) return <Redirect href="/" />;
  return (
    <Sheet title={t(`caseDetails.guide.titles.${location.field}`)}>
      <Text color="textSecondary">{location.text}</Text>
      {location.marker && (
        <>
          <PaperDrawing printedTitle={location.printedTitle} marker={location.marker} />
          <Text variant="secondary" color="textSecondary">
            {t('caseDetails.guide.drawingNote')}
          </Text>
        </>
      )}
      <Button label={t('caseDetails.guide.close')} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
