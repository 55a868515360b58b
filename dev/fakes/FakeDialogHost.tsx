import { useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { FakeDialogs } from './FakeDialogs';
import { useSystemColors } from './systemColors';

/** Draws the system alert. Mount it after the app, in a parent that fills the screen. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }) {
  const dialog = useSyncExternalStore(dialogs.subscribe, dialogs.getCurrentDialog);
  const colors = useSystemColors();
  if (!dialog) return null;

  return (
    <View style={styles.backdrop}>
      <View
        accessible
        role="alertdialog"
        aria-label={dialog.title}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView contentContainerStyle={styles.texts}>
          <Text style={[styles.title, { color: colors.text }]}>{dialog.title}</Text>
          <Text style={[styles.message, { color: colors.secondaryText }]}>{dialog.message}</Text>
        </ScrollView>
        <DialogButton
          label={dialog.confirmLabel}
          color={dialog.isDestructive ? colors.destructive : colors.action}
          onPress={() => dialog.respond(true)}
        />
        <DialogButton
          label={dialog.cancelLabel}
          color={colors.text}
          onPress={() => dialog.respond(false)}
        />
      </View>
    </View>
  );
}

interface DialogButtonProps {
  label: string;
  color: string;
  onPress: () => void;
}

function DialogButton({ label, color, onPress }: DialogButtonProps) {
  const colors = useSystemColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.control, opacity: pressed ? 0.6 : 1 },
      ]}
    >
      <Text style={[styles.buttonLabel, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  dialog: {
    width: '100%',
    maxWidth: 310,
    maxHeight: '100%',
    gap: 8,
    padding: 16,
    borderRadius: 32,
  },
  texts: { gap: 8, padding: 8, paddingBottom: 12 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  message: { fontSize: 15, lineHeight: 20 },
  button: { minHeight: 48, justifyContent: 'center', padding: 12, borderRadius: 24 },
  buttonLabel: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
});
