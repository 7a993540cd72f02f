import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { createStylesHook } from '@/src/theme/createStylesHook';
import { MOTION, RADIUS, SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { trackModalDismissal, waitForModalDismissal } from './modalDismissal';

type Props = {
  title: string;
  message?: string;
  /** Set it to animate the sheet out. The backdrop and Android's Back close the sheet too. */
  isClosing: boolean;
  /** Turn it off while a stray tap would discard typed text. */
  closesOnBackdrop?: boolean;
  /** Called once the sheet is off screen, when it should be unmounted. */
  onClosed(): void;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
  /** Drawn over the whole window, above the sheet. */
  overlay?: ReactNode;
  children?: ReactNode;
};

/** The one shell of every menu, dialog and panel. It opens when it mounts. */
export function BottomSheet({
  title,
  message,
  isClosing,
  closesOnBackdrop = true,
  onClosed,
  footer,
  overlay,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  // The library does not reposition an open sheet after a rotation, so that remounts it.
  const windowWidth = useWindowDimensions().width;
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    void waitForModalDismissal().then(() => sheetRef.current?.show());
    return trackModalDismissal;
  }, [windowWidth]);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.hide();
    }
  }, [isClosing, windowWidth]);

  function handleClose(): void {
    trackModalDismissal();
    onClosed();
  }

  return (
    <ActionSheet
      key={windowWidth}
      ref={sheetRef}
      backdropProps={{ accessibilityRole: 'button', accessibilityLabel: 'Dismiss' }}
      closeAnimationConfig={{ duration: MOTION.quick.duration }}
      closeOnTouchBackdrop={closesOnBackdrop}
      containerStyle={styles.sheet}
      defaultOverlayOpacity={1}
      disableElevation
      ExtraOverlayComponent={overlay}
      openAnimationConfig={{ duration: MOTION.standard.duration, dampingRatio: 1 }}
      overdrawEnabled={false}
      overlayColor={colors.scrim}
      testIDs={{ sheet: 'sheet' }}
      onClose={handleClose}>
      {/* The sheet's pan gesture would cancel the scrolling of React Native's ScrollView. */}
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.header}>
          <AppText accessibilityRole="header" variant="headline" style={styles.centered}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="subtitle" color="secondaryText" style={styles.centered}>
              {message}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </ActionSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    maxWidth: 480,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  header: { gap: 6, padding: SPACING.xl, paddingBottom: SPACING.md },
  centered: { textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
}));
