import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import type { SaveState } from './useSaveForm';

/** The footer of a form from `useSaveForm`. */
export function SaveButton({ label, saveState }: { label: string; saveState: SaveState }) {
  const { submit, isSaving, failureMessage } = saveState;
  return (
    <>
      {failureMessage !== undefined && <ErrorBanner message={failureMessage} />}
      <Button label={label} isBusy={isSaving} onPress={submit} />
    </>
  );
}
