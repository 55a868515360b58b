import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
} from './tokens';
import { useColors } from './useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { locale } = useI18n();
  const colors = useColors();
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = typography[variant];
  const fontFamily = fontFamilies[weight ?? defaultWeight];
  // Android scales `lineHeight` beyond `maxFontSizeMultiplier`, so the font's own applies there.
  const usesFontLineHeight = Platform.OS === 'android' && PixelRatio.getFontScale() > maxScale;
  return (
    <NativeText
      accessibilityLanguage={locale}
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontSize, fontFamily, color: colors[color], textAlign: align, flexShrink: 1 },
        !usesFontLineHeight && { lineHeight },
        style,
      ]}
      {...props}
    />
  );
}

export function Heading({ variant = 'headline', ...props }: TextProps) {
  return <Text role="heading" variant={variant} {...props} />;
}
