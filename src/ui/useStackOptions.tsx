import type { NativeStackNavigationOptions } from 'expo-router';

import { useI18n } from '@/i18n/useI18n';

import { CloseButton } from './CloseButton';
import { fontFamilies, radius, typography } from './tokens';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

const SHEET_HEIGHT_FRACTION = 0.72;

interface ScreenOptionsInput {
  route: { name: string };
  navigation: { canGoBack: () => boolean };
}

/** Returns a stack's `screenOptions`. The `(modals)` and `(sheets)` groups select a presentation. */
export function useStackOptions() {
  const { t } = useI18n();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return ({ route, navigation }: ScreenOptionsInput): NativeStackNavigationOptions => {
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
    const closableOptions = { ...headerOptions, headerLeft: () => <CloseButton /> };
    if (route.name.startsWith('(modals)/')) return { ...closableOptions, presentation: 'modal' };
    return navigation.canGoBack() ? headerOptions : closableOptions;
  };
}
