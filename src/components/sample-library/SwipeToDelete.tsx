import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '@/src/components/primitives/Button';
import { createStylesHook } from '@/src/theme/createStylesHook';

type Props = {
  /** Completes the accessible name of the Delete button. */
  itemName: string;
  /** True from the start of a swipe. Clearing it closes the row. */
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onDelete(): void;
  children: ReactNode;
};

/** Reveals a Delete button on a swipe to the left. */
export function SwipeToDelete({
  itemName,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const rowRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const row = rowRef.current;
    return isOpen ? () => row?.close() : undefined;
  }, [isOpen]);

  function renderDeleteButton(): ReactElement {
    return (
      <Button
        label="Delete"
        variant="destructive"
        accessibilityLabel={`Delete ${itemName}`}
        aria-hidden={!isOpen}
        disabled={!isOpen}
        style={styles.button}
        onPress={() => {
          onOpenChange(false);
          onDelete();
        }}
      />
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      childrenContainerStyle={styles.row}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableClose={() => onOpenChange(false)}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}>
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  button: { borderRadius: 0 },
}));
