import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { radius, spacing } from './tokens';
import { useColors } from './useColors';

/** The surface of a card, for a touchable card or a list row that draws part of one. */
export function useCardStyle(): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
  };
}

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useCardStyle(), styles.card, style]} {...props} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}

/** A card that separates its children with dividers. */
export function CardList({ children }: { children: ReactNode }) {
  return (
    <View style={[useCardStyle(), styles.list]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
});
