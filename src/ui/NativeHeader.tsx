import { type NativeStackNavigationOptions, Stack, useCanGoBack } from 'expo-router';
import { useMemo } from 'react';

import { CloseButton } from './CloseButton';

export function NativeHeader({ title }: { title: string }) {
  const canGoBack = useCanGoBack();
  // Each new `options` object renders the whole navigator again.
  const options = useMemo<NativeStackNavigationOptions>(
    () => ({
      title,
      headerTitleAlign: 'center',
      ...(!canGoBack && { headerLeft: () => <CloseButton /> }),
    }),
    [canGoBack, title],
  );
  return <Stack.Screen options={options} />;
}
