import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  icon: IconName;
  title: string;
  /** One sentence with the next step. */
  message: string;
  /** A button for that step. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} color="secondaryText" />
      <AppText accessibilityRole="header" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  message: { marginBottom: SPACING.sm },
});
