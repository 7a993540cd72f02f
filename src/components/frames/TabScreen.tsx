import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ToastArea } from '@/src/components/feedback/ToastArea';
import { AppText } from '@/src/components/primitives/AppText';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  title: string;
  /** Round buttons beside the title. */
  headerButtons?: ReactNode;
  /** `canvas` is for grouped cells. */
  background?: 'screen' | 'canvas';
  children: ReactNode;
};

/** The frame of a list tab: safe area, large title and header buttons. */
export function TabScreen({
  title,
  headerButtons,
  background = 'screen',
  children,
}: Props): ReactElement {
  const colors = useColors();

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.screen, { backgroundColor: colors[background] }]}>
      <View style={styles.header}>
        <ToastArea>
          <AppText
            adjustsFontSizeToFit
            accessibilityRole="header"
            variant="largeTitle"
            numberOfLines={1}>
            {title}
          </AppText>
        </ToastArea>
        {headerButtons}
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
