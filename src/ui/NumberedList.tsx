import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import { Column, Row } from './layout';
import { Text } from './Text';
import { radius } from './tokens';
import { useColors } from './useColors';

export function NumberedList({ items }: { items: string[] }) {
  const { locale } = useI18n();
  const colors = useColors();
  return (
    <Column gap="md">
      {items.map((item, index) => (
        <Row key={item} accessible accessibilityLanguage={locale} gap="md" align="flex-start">
          <View style={[styles.number, { backgroundColor: colors.primaryTint }]}>
            <Text variant="label" color="primary">
              {index + 1}
            </Text>
          </View>
          <Text>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
