import { type NativeStackNavigationOptions, useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';

import { useI18n } from '@/i18n/useI18n';

import { IconButton } from './Button';
import { fontFamilies, radius, typography } from './tokens';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

const SHEET_HEIGHT_FRACTION = 0.72;

function CancelButton() {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <IconButton accessibilityLabel={t('common.close')} icon={X} onPress={() => router.back()} />
  );
}

/** Returns a stack's `screenOptions`. The `(modals)` and `(sheets)` groups select a presentation. */
export function useStackOptions() {
  const { t } = useI18n();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return ({ route }: { route: { name: string } }): NativeStackNavigationOptions => {
    if (route.name.startsWith('(sheets)/')) {
      return {
        presentation: 'formSheet',
        headerShown: false,
        sheetAllowedDetents: [isLargeText ? 1 : SHEET_HEIGHT_FRACTION],
        sheetGrabberVisible: true,
        sheetCornerRadius: radius.card,
        contentStyle: { backgroundColor: colors.surface },
      };
    }
    const headerOptions: NativeStackNavigationOptions = {
      title: '',
      headerTitleAlign: 'center',
      headerShadowVisible: false,
      headerBackButtonDisplayMode: 'minimal',
      headerBackTitle: t('common.back'),
      headerTintColor: colors.primary,
      headerStyle: { backgroundColor: colors.background },
      headerTitleStyle: {
        color: colors.text,
        fontFamily: fontFamilies.semibold,
        fontSize: typography.body.fontSize,
      },
      contentStyle: { backgroundColor: colors.background },
    };
    if (!route.name.startsWith('(modals)/')) return headerOptions;
    return { ...headerOptions, presentation: 'modal', headerLeft: () => <CancelButton /> };
  };
}
