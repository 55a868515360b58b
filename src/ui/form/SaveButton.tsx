import { useKeyboardState } from 'react-native-keyboard-controller';

import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import type { SaveState } from './useSaveForm';

/** The footer of a form from `useSaveForm`. */
export function SaveButton({ label, saveState }: { label: string; saveState: SaveState }) {
  const { submit, isSaving, failureMessage } = saveState;
  // Above the keyboard, a banner and the button would leave no room for the focused field.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <>
      {failureMessage !== undefined && !isKeyboardVisible && (
        <ErrorBanner message={failureMessage} />
      )}
      <Button label={label} isBusy={isSaving} onPress={submit} />
    </>
  );
}
