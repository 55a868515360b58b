import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
} from './tokens';
import { useColors } from './useColors';

export interface TextProps extends NativeTextProps {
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
  const colors = useColors();
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = typography[variant];
  const fontFamily = fontFamilies[weight ?? defaultWeight];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontSize, lineHeight, fontFamily, color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Heading({ variant = 'headline', ...props }: TextProps) {
  return <Text role="heading" variant={variant} {...props} />;
}
