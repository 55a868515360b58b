import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useColors } from '@/ui/useColors';
import { useIsLocked } from '@/ui/useIsLocked';

import { LockContext } from './LockProvider';

function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useI18n();
  return (
    <Screen
      header={<View style={styles.spacer} />}
      footer={<Button label={t('lock.unlock')} onPress={onUnlock} />}
    >
      <EmptyState icon={LockKeyhole} title={t('lock.title')} message={t('lock.message')} />
    </Screen>
  );
}

/** Hides a screen while the app is locked, without unmounting it, so that a form keeps its text. */
export function LockCover({ children }: { children: ReactNode }) {
  const lock = use(LockContext);
  const isLocked = useIsLocked();
  const colors = useColors();
  if (!lock) return children;

  const isCovered = isLocked || lock.isInBackground;
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.fill, isCovered && styles.covered]}
      >
        {lock.hasUnlocked && children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {isLocked && <LockScreen onUnlock={lock.unlock} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
  spacer: { height: '14%' },
});
