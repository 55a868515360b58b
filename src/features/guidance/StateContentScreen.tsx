import type { ReactNode } from 'react';

import type { StateContent } from '@/content/types';
import { useStateContent } from '@/data/case/caseHooks';
import { Screen } from '@/ui/Screen';
import { UnlistedStateNotice } from '@/ui/UnlistedStateNotice';

interface StateContentScreenProps {
  title: string;
  children: (content: StateContent) => ReactNode;
}

/** A screen that has content only for a listed state. */
export function StateContentScreen({ title, children }: StateContentScreenProps) {
  const content = useStateContent();
  return <Screen title={title}>{content ? children(content) : <UnlistedStateNotice />}</Screen>;
}
