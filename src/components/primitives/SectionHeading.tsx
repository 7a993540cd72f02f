import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/src/theme/tokens';

import { AppText } from './AppText';

type Props = { title: string };

export function SectionHeading({ title }: Props): ReactElement {
  return (
    <AppText
      accessibilityRole="header"
      variant="sectionHeading"
      color="secondaryText"
      numberOfLines={1}
      style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingBottom: 6 },
});
