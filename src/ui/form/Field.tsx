import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View, type ViewInstance, type ViewStyle } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';

import { Icon } from '../Icon';
import { Row } from '../layout';
import { ScrollToViewContext } from '../Screen';
import { Text } from '../Text';
import { CONTROL_MIN_HEIGHT, radius, spacing } from '../tokens';
import { useColors } from '../useColors';

export interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
}

/** `focus` scrolls to the field and moves the screen reader to its error. */
export type FieldFocusRef = Ref<{ focus: () => void }>;

interface FieldProps extends Partial<FieldLabelProps> {
  error?: string;
  focusRef?: FieldFocusRef;
  children: ReactNode;
}

/** The label, hint and error around one input. */
export function Field({ label, isOptional, hint, error, focusRef, children }: FieldProps) {
  const { t, locale } = useI18n();
  const { accessibility } = useServices();
  const scrollToView = use(ScrollToViewContext);
  const fieldRef = useRef<ViewInstance>(null);
  const errorRef = useRef<ViewInstance>(null);
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  // The form calls `focus` before `error` has rendered, so an effect does the work.
  useImperativeHandle(
    focusRef,
    () => ({ focus: () => setFocusRequestCount((count) => count + 1) }),
    [],
  );
  const focusError = useEffectEvent(() => {
    if (fieldRef.current) scrollToView?.(fieldRef.current, spacing.xl);
    if (errorRef.current) accessibility.setFocus(errorRef.current);
  });
  useEffect(() => {
    if (focusRequestCount > 0) focusError();
  }, [focusRequestCount]);

  return (
    <View ref={fieldRef} collapsable={false} style={{ gap: 6 }}>
      {label !== undefined && (
        <Text variant="secondary" weight="semibold">
          {label}
          {isOptional && (
            <Text variant="secondary" color="textSecondary">{` ${t('common.optional')}`}</Text>
          )}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
      {error !== undefined && (
        <View ref={errorRef} accessible role="alert" accessibilityLanguage={locale}>
          <Row gap="xs" align="flex-start">
            <Icon icon={CircleAlert} color="danger" size={20} />
            <Text variant="secondary" weight="semibold" color="danger">
              {error}
            </Text>
          </Row>
        </View>
      )}
      {children}
    </View>
  );
}

/** The box of a text input, or of a button that opens a picker. */
export function useInputStyle({ hasError = false, isActive = false } = {}): ViewStyle {
  const colors = useColors();
  const activeColor = isActive ? colors.primary : colors.controlBorder;
  const borderWidth = hasError || isActive ? 2 : 1;
  return {
    minHeight: CONTROL_MIN_HEIGHT,
    paddingHorizontal: 15 - borderWidth,
    paddingVertical: spacing.md - borderWidth,
    borderWidth,
    borderColor: hasError ? colors.danger : activeColor,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  };
}
