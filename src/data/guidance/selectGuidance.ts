import type { Guidance } from '@/content/types';

import type { Case } from '../case/caseRepository';

type GuidanceCase = Pick<Case, 'paperType' | 'newYorkRegion' | 'newYorkCaseType'>;

function countConditions({ region, caseType }: Guidance): number {
  return Number(region !== undefined) + Number(caseType !== undefined);
}

/** Of the entries whose conditions all hold, returns the one with the most conditions. */
export function selectGuidance(
  entries: Guidance[],
  { paperType, newYorkRegion, newYorkCaseType }: GuidanceCase,
): Guidance {
  const [guidance] = entries
    .filter((entry) => entry.paperType === paperType)
    .filter(({ region }) => region === undefined || region === newYorkRegion)
    .filter(({ caseType }) => caseType === undefined || caseType === newYorkCaseType)
    .sort((first, second) => countConditions(second) - countConditions(first));
  if (!guidance) throw new Error(`No guidance entry matches paperType ${paperType}`);
  return guidance;
}

export function isGuidanceUrgent(
  { paperType, steps }: Pick<Guidance, 'paperType' | 'steps'>,
  { completedStepIds, hasUpcomingDate }: { completedStepIds: string[]; hasUpcomingDate: boolean },
): boolean {
  // `other` includes the order that lets an officer remove the tenant.
  if (paperType === 'judgment' || paperType === 'other') return true;
  if (paperType === 'summons' && !hasUpcomingDate) return true;
  return steps.some((step) => step.isRequiredAnswer && !completedStepIds.includes(step.id));
}
