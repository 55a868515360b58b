import type { NativeStackNavigationOptions } from 'expo-router';

import { useI18n } from '@/i18n/useI18n';

import { CloseButton } from './CloseButton';
import { Heading } from './Text';
import { fontFamilies, radius, typography } from './tokens';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

const SHEET_HEIGHT_FRACTION = 0.72;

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
    if (isLargeText) {
      // Android's own title follows the text size without a limit, and is then cut short.
      headerOptions.headerTitle = ({ children }) => (
        <Heading variant="headerTitle" align="center">
          {children}
        </Heading>
      );
    }
    if (!route.name.startsWith('(modals)/')) return headerOptions;
    return { ...headerOptions, presentation: 'modal', headerLeft: () => <CloseButton /> };
  };
}
