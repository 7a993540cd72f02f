import { clamp } from 'es-toolkit';
import { startTransition, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { resolveSelection, type Selection } from '@/src/audio/plan/selection';
import { getViewportFraction } from '@/src/components/editor-shared/viewport';
import { AppText } from '@/src/components/primitives/AppText';
import { Icon } from '@/src/components/primitives/Icon';
import { IconButton } from '@/src/components/primitives/IconButton';
import { Touchable } from '@/src/components/primitives/Touchable';
import { describeTiming } from '@/src/components/timing/describeTiming';
import type { Sequence } from '@/src/storage/records/sequence';
import { SPACING } from '@/src/theme/tokens';

import type { Zoom } from './useZoom';
import { WorkspaceToolbar } from '../WorkspaceToolbar';

const ZOOM_STEP = 2;

type Props = {
  sequence: Sequence;
  selection: Selection;
  zoom: Zoom;
  isClipping: boolean;
  onClippingPress(): void;
};

export function TimelineToolbar({
  sequence,
  selection,
  zoom,
  isClipping,
  onClippingPress,
}: Props): ReactElement {
  // The buttons zoom around the start of the selection, so that its handle stays in view.
  const { startFrame } = resolveSelection(selection, sequence);
  const anchorFraction = clamp(getViewportFraction(zoom.viewport, startFrame), 0, 1);
  // A transition redraws the lanes in slices, between which the scheduler can run.
  const stepZoom = (factor: number): void =>
    startTransition(() => zoom.zoomBy(factor, anchorFraction));

  return (
    <WorkspaceToolbar sequenceId={sequence.id}>
      {isClipping ? (
        <Touchable
          accessibilityLabel="Clipping"
          accessibilityHint="Opens the Mix tool"
          style={[styles.status, styles.warning]}
          onPress={onClippingPress}>
          <Icon name="warning" size={18} color="dangerText" />
          <AppText variant="pill" color="dangerText">
            Clipping
          </AppText>
        </Touchable>
      ) : (
        <AppText
          variant="pill"
          color="secondaryText"
          numberOfLines={2}
          style={[styles.status, styles.summary]}>
          {describeTiming(sequence)}
        </AppText>
      )}
      <IconButton
        label="Zoom out"
        icon="zoomOut"
        variant="plain"
        disabled={!zoom.canZoomOut}
        onPress={() => stepZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        label="Zoom in"
        icon="zoomIn"
        variant="plain"
        disabled={!zoom.canZoomIn}
        onPress={() => stepZoom(ZOOM_STEP)}
      />
    </WorkspaceToolbar>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, paddingLeft: SPACING.md },
  summary: { fontWeight: '400' },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
