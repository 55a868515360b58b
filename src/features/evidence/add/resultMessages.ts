import type { TFunction } from 'i18next';

import type { ImportFailure, ImportResult } from '@/data/evidence/importPickedFiles';
import { joinSentences } from '@/ui/joinSentences';

function getFailureMessage(t: TFunction, failure: ImportFailure): string {
  if (failure === 'device_error') return t('common.saveFailed');
  if (failure === 'not_enough_space') {
    return joinSentences([t('common.notEnoughSpace'), t('evidence.freeSpaceHint')]);
  }
  return t(`evidence.import.failures.${failure}`);
}

export function getResultMessage(t: TFunction, result: ImportResult): string {
  if (result.status === 'failed') return getFailureMessage(t, result.failure);
  if (result.status === 'saved_damaged' && result.item.kind === 'video') {
    return t('evidence.import.statuses.saved_truncated_video');
  }
  const category = t(`common.categories.${result.item.category}`);
  return t(`evidence.import.statuses.${result.status}`, { category });
}

export function isSaved({ status }: ImportResult): boolean {
  return status === 'saved' || status === 'saved_damaged';
}

export function getResultsTitle(t: TFunction, results: ImportResult[]): string {
  const savedCount = results.filter(isSaved).length;
  if (savedCount === 0) return t('evidence.import.notAdded');
  return t('evidence.import.summary', { savedCount, totalCount: results.length });
}
