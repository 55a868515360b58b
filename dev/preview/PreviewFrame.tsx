import type { CSSProperties } from 'react';

import { colorSchemes, fontFamilies } from '@/ui/tokens';

/** A phone-sized frame, so that the app inside sees a phone's window dimensions. */
export function PreviewFrame() {
  return (
    <div style={styles.page}>
      <iframe title="Case Organizer" src={window.location.href} style={styles.phone} />
      <p style={styles.note}>
        Development preview. Nothing is saved. <a href="/?case=sample">Load the sample case</a> or{' '}
        <a href="/">start empty</a>.
      </p>
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    background: colorSchemes.light.divider,
  },
  phone: {
    width: 390,
    flex: '0 1 844px',
    minHeight: 0,
    border: `8px solid ${colorSchemes.light.text}`,
    borderRadius: 36,
  },
  note: {
    margin: '12px 0 0',
    font: `15px ${fontFamilies.regular}`,
    color: colorSchemes.light.text,
  },
} satisfies Record<string, CSSProperties>;
