import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/platform/useServices';

import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing } from './tokens';
import { useColors } from './useColors';

const DURATIONS_MS = { success: 2500, error: 7000 };

type ToastKind = keyof typeof DURATIONS_MS;
interface Toast {
  message: string;
  kind: ToastKind;
}

const ShowToastContext = createContext<((message: string, kind?: ToastKind) => void) | null>(null);
const ToastContext = createContext<Toast | null>(null);

/** Returns a function that shows and announces a short message, which holds no case content. */
export function useToast() {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { accessibility, haptics } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback(
    (message: string, kind: ToastKind = 'success') => {
      setToast({ message, kind });
      accessibility.announce(message);
      haptics.play(kind);
    },
    [accessibility, haptics],
  );

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast. Native modals cover the root view, so every screen mounts this. */
export function ToastOutlet({ bottom }: { bottom: number }) {
  const toast = use(ToastContext);
  const colors = useColors();
  if (!toast) return null;
  return (
    <FadeInView style={[styles.toast, { bottom, backgroundColor: colors.text }]}>
      <Icon icon={toast.kind === 'error' ? CircleAlert : CircleCheck} color="surface" size={20} />
      <Text variant="secondary" weight="semibold" color="surface">
        {toast.message}
      </Text>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    pointerEvents: 'none',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
