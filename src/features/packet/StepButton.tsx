import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

interface StepButtonProps {
  accessibilityLabel: string;
  icon: LucideIcon;
  /** Set at the end of the range. The button stays, so that screen reader focus is not lost. */
  isDisabled: boolean;
  onPress: () => void;
}

export function StepButton({ icon, isDisabled, ...props }: StepButtonProps) {
  return (
    <Touchable {...props} disabled={isDisabled} style={styles.button}>
      <Icon icon={icon} color={isDisabled ? 'divider' : 'primary'} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
