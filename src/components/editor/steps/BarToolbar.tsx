import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addBar } from '@/src/actions/editSteps';
import { AppText } from '@/src/components/primitives/AppText';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useApp } from '@/src/hooks/useApp';

import { WorkspaceToolbar } from '../WorkspaceToolbar';

type Props = {
  sequenceId: string;
  barIndex: number;
  barCount: number;
  onBarChange(barIndex: number): void;
};

export function BarToolbar({ sequenceId, barIndex, barCount, onBarChange }: Props): ReactElement {
  const app = useApp();

  function openNewBar(): void {
    addBar(app, sequenceId);
    onBarChange(barCount);
  }

  return (
    <WorkspaceToolbar sequenceId={sequenceId}>
      <IconButton
        label="Previous bar"
        icon="chevronLeft"
        variant="plain"
        disabled={barIndex === 0}
        onPress={() => onBarChange(barIndex - 1)}
      />
      <AppText accessibilityLiveRegion="polite" variant="pill" style={styles.position}>
        Bar {barIndex + 1} of {barCount}
      </AppText>
      <IconButton
        label="Next bar"
        icon="chevronRight"
        variant="plain"
        disabled={barIndex === barCount - 1}
        onPress={() => onBarChange(barIndex + 1)}
      />
      <IconButton label="Add a bar" icon="add" variant="plain" onPress={openNewBar} />
    </WorkspaceToolbar>
  );
}

const styles = StyleSheet.create({
  position: { flexShrink: 1, fontVariant: ['tabular-nums'], textAlign: 'center' },
});
