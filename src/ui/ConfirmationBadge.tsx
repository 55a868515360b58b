import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Badge } from './Badge';

interface ConfirmationBadgeProps {
  label: string;
  isConfirmed: boolean;
  /** `accent` stands out on the brand color. */
  unconfirmedTone?: 'warning' | 'accent';
}

export function ConfirmationBadge({
  label,
  isConfirmed,
  unconfirmedTone = 'warning',
}: ConfirmationBadgeProps) {
  if (isConfirmed) return <Badge label={label} icon={CircleCheck} tone="success" />;
  return <Badge label={label} icon={CircleAlert} tone={unconfirmedTone} />;
}
