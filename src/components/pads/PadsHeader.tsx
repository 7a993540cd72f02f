import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastArea } from '@/src/components/feedback/ToastArea';
import { AppText } from '@/src/components/primitives/AppText';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useCurrentPack, useCurrentSequence, usePads } from '@/src/hooks/useLibrary';
import { hasUnsavedPadEdits } from '@/src/state/currentPads';
import { MAX_FONT_SCALE, SPACING } from '@/src/theme/tokens';

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.fixed };

type Props = { onOpenEditor(): void; onOpenSettings(): void };

export function PadsHeader({ onOpenEditor, onOpenSettings }: Props): ReactElement {
  const sequence = useCurrentSequence();
  const pack = useCurrentPack();
  const pads = usePads();

  return (
    <View style={styles.header}>
      <ToastArea>
        <AppText accessibilityRole="header" variant="headline" {...SINGLE_LINE}>
          {sequence?.name ?? 'No sequence'}
        </AppText>
        <View accessible testID="current-pack" style={styles.packLine}>
          <AppText
            variant="subtitle"
            color="secondaryText"
            style={styles.packName}
            {...SINGLE_LINE}>
            {pack?.name ?? 'Custom pads'}
          </AppText>
          {hasUnsavedPadEdits(pads, pack) && (
            <AppText variant="subtitle" color="warningText" style={styles.mark} {...SINGLE_LINE}>
              Edited
            </AppText>
          )}
        </View>
      </ToastArea>
      <IconButton label="Settings" icon="settings" onPress={onOpenSettings} />
      <IconButton
        label="Edit and export"
        icon="waveform"
        variant="primary"
        onPress={onOpenEditor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  packLine: { flexDirection: 'row', gap: 6 },
  packName: { flexShrink: 1 },
  mark: { flexShrink: 0, fontWeight: '600' },
});
