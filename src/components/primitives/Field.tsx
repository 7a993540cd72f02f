import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

type Props = {
  label: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  /** A control that has its own accessible name. */
  children: ReactNode;
};

/** Shows a label above a control and an error below it. */
export function Field({ label, error, style, children }: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="subtitle">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText
          accessibilityRole="alert"
          accessibilityLiveRegion="polite"
          variant="subtitle"
          color="dangerText">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
