import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './tokens';
import { useIsLargeText } from './useIsLargeText';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...props }: LayoutProps) {
  const layoutStyle = { gap: gap && spacing[gap], alignItems: align, flex: fill ? 1 : undefined };
  return <View style={[layoutStyle, style]} {...props} />;
}

interface RowProps extends LayoutProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ align = 'center', justify, wrap, style, ...props }: RowProps) {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column align={align} style={[rowStyle, style]} {...props} />;
}

/** A row that becomes a column at large text sizes. Its children grow with `flexGrow`. */
export function AdaptiveRow(props: Omit<LayoutProps, 'align'>) {
  return useIsLargeText() ? <Column {...props} /> : <Row align="stretch" {...props} />;
}
