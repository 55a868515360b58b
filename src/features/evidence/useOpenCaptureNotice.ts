import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDraft } from '@/data/evidence/draftHooks';

/** Opens the Evidence tab once after a launch that has an interrupted capture to report. */
export function useOpenCaptureNotice(): void {
  const router = useRouter();
  const pendingCapture = useDraft('pendingCapture');
  const captureNotice = useDraft('captureNotice');
  const [category] = useState((pendingCapture ?? captureNotice)?.category);
  useEffect(() => {
    if (category) router.navigate(`/evidence?category=${category}`);
  }, [router, category]);
}
