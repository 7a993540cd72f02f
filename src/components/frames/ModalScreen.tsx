import { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FeedbackHost } from '@/src/components/feedback/FeedbackHost';
import { InertDuringTask } from '@/src/components/feedback/InertDuringTask';
import { SaveFailureNotice } from '@/src/components/feedback/SaveFailureNotice';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { useColors } from '@/src/theme/useColors';

import { ModalSafeAreaProvider } from './ModalSafeAreaProvider';
import { TitleBar } from './TitleBar';

type Props = {
  title: string;
  /** Adds Cancel at the start of the title bar. */
  onCancel?(): void;
  /** A round button in the position of Cancel, such as a menu. */
  leadingButton?: ReactNode;
  /** The accessible name of the round tick. */
  doneLabel?: string;
  isDoneDisabled?: boolean;
  onDone(): void;
  /** `canvas` is for grouped cells. */
  background?: 'surface' | 'canvas';
  children: ReactNode;
};

/** The frame of a modal route: safe area, grabber, title bar, keyboard avoidance and dialogs. */
export function ModalScreen({
  title,
  onCancel,
  leadingButton,
  doneLabel = 'Done',
  isDoneDisabled = false,
  onDone,
  background = 'surface',
  children,
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { height, onLayout } = useLayoutSize();
  // An iOS sheet starts below the top of the window, which KeyboardAvoidingView does not measure.
  const sheetTop = Math.max(0, useWindowDimensions().height - height);

  return (
    <ModalSafeAreaProvider style={{ backgroundColor: colors[background] }}>
      <GestureHandlerRootView style={styles.fill} onLayout={onLayout}>
        <FeedbackHost>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={sheetTop}
            style={styles.fill}>
            <SafeAreaView style={styles.fill}>
              <InertDuringTask>
                <View style={styles.grabber} />
                <TitleBar
                  title={title}
                  leadingButton={
                    onCancel ? (
                      <IconButton label="Cancel" icon="close" onPress={onCancel} />
                    ) : (
                      leadingButton
                    )
                  }
                  trailingButton={
                    <IconButton
                      label={doneLabel}
                      icon="check"
                      variant="primary"
                      disabled={isDoneDisabled}
                      onPress={() => onDone()}
                    />
                  }
                />
              </InertDuringTask>
              <InertDuringTask style={styles.fill}>
                <SaveFailureNotice />
                {children}
              </InertDuringTask>
            </SafeAreaView>
          </KeyboardAvoidingView>
        </FeedbackHost>
      </GestureHandlerRootView>
    </ModalSafeAreaProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  grabber: {
    width: 36,
    height: 5,
    marginTop: 5,
    marginBottom: -6,
    borderRadius: 3,
    alignSelf: 'center',
    backgroundColor: colors.track,
  },
}));
