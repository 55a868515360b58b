import { useRouter } from 'expo-router';

/** A link that launches the app can open a screen with nothing beneath it. */
export function useCloseScreen(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
