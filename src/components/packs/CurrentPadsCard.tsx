import type { ReactElement } from 'react';
import { View } from 'react-native';

import { overwritePack, saveAsNewPack } from '@/src/actions/savePack';
import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import { useApp } from '@/src/hooks/useApp';
import { useCurrentPack, usePads } from '@/src/hooks/useLibrary';
import { hasUnsavedPadEdits } from '@/src/state/currentPads';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/theme/tokens';

import { PackThumbnail } from './PackThumbnail';

/** The pads as they are now, with the ways to save them. */
export function CurrentPadsCard(): ReactElement {
  const app = useApp();
  const styles = useStyles();
  const pads = usePads();
  const pack = useCurrentPack();
  const isEdited = hasUnsavedPadEdits(pads, pack);

  return (
    <View style={styles.card}>
      <View accessible style={styles.summary}>
        <PackThumbnail pads={pads} size={84} />
        <View style={styles.labels}>
          <AppText variant="sectionHeading" color="secondaryText">
            On the pads
          </AppText>
          <AppText variant="title">{pack?.name ?? 'Custom pads'}</AppText>
          <AppText variant="subtitle" color={isEdited ? 'warningText' : 'secondaryText'}>
            {isEdited ? 'Unsaved edits' : 'No edits'}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          isCompact
          label="Save as new"
          icon="add"
          variant={isEdited ? 'primary' : 'neutral'}
          style={styles.button}
          onPress={() => saveAsNewPack(app)}
        />
        {isEdited && pack?.origin === 'user' && (
          <Button
            isCompact
            label="Overwrite"
            icon="save"
            style={styles.button}
            onPress={() => overwritePack(app, pack)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  labels: { flex: 1, gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));
