import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '@/src/components/primitives/Button';
import { createStylesHook } from '@/src/theme/createStylesHook';

type Props = {
  /** Completes the accessible name of the Delete button. */
  itemName: string;
  /** The list clears it to close this row when another is swiped. */
  canStayOpen: boolean;
  onSwipeStart(): void;
  onDelete(): void;
  children: ReactNode;
};

/** Reveals a Delete button on a swipe to the left. */
export function SwipeToDelete({
  itemName,
  canStayOpen,
  onSwipeStart,
  onDelete,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const rowRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isOpen && !canStayOpen) {
      rowRef.current?.close();
    }
  }, [isOpen, canStayOpen]);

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
          rowRef.current?.close();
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
      onSwipeableClose={() => setIsOpen(false)}
      onSwipeableOpenStartDrag={() => {
        setIsOpen(true);
        onSwipeStart();
      }}>
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.surface },
  button: { borderRadius: 0 },
}));
