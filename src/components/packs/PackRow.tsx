import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/primitives/Button';
import { IconButton } from '@/src/components/primitives/IconButton';
import { ListRow } from '@/src/components/primitives/ListRow';
import { Separator } from '@/src/components/primitives/Separator';
import { useApp } from '@/src/hooks/useApp';
import { usePreviewToggle } from '@/src/hooks/usePreviewToggle';
import { createDemoSequence } from '@/src/recording/createDemoSequence';
import type { Demo, Pack } from '@/src/storage/records/pack';
import { SPACING } from '@/src/theme/tokens';

import { DEMO_COMMAND, listPackCommands, LOAD_COMMAND, type PackCommand } from './packCommands';
import { describePack } from './packListing';
import { PackThumbnail } from './PackThumbnail';

type Props = { pack: Pack; onOpenPads(): void };

export const PackRow = memo(function PackRow({ pack, onOpenPads }: Props): ReactElement {
  const app = useApp();
  const { isPlaying, togglePreview } = usePreviewToggle(`pack:${pack.id}`);
  const { name, demo } = pack;

  async function runCommand(command: PackCommand): Promise<void> {
    const { status } = await command.run(app, pack);
    if (status === 'done' && command.opensPads) {
      onOpenPads();
    }
  }

  async function openMenu(): Promise<void> {
    const choices = listPackCommands(pack);
    const chosenValue = await app.dialogs.askChoice({ title: name, choices });
    const command = choices.find(({ value }) => value === chosenValue);
    if (command) {
      await runCommand(command);
    }
  }

  function toggleDemo(packDemo: Demo): void {
    const sequence = createDemoSequence(pack, packDemo);
    const samples = app.samples.getState().records;
    togglePreview({ kind: 'sequence', sequence, samples, loopCount: Infinity });
  }

  return (
    <View>
      <Separator />
      <ListRow
        title={name}
        subtitle={describePack(pack)}
        accessibilityHint="Loads the pack"
        leading={<PackThumbnail pads={pack.pads} size={60} />}
        trailing={
          <>
            {demo && (
              <IconButton
                label={`${isPlaying ? 'Stop' : 'Play'} demo of ${name}`}
                icon={isPlaying ? 'stop' : 'play'}
                variant={isPlaying ? 'tinted' : 'plain'}
                onPress={() => toggleDemo(demo)}
              />
            )}
            <IconButton
              label={`Options for ${name}`}
              icon="more"
              variant="plain"
              onPress={openMenu}
            />
          </>
        }
        onPress={() => runCommand(LOAD_COMMAND)}
      />
      {isPlaying && (
        <Button
          isCompact
          label={DEMO_COMMAND.label}
          icon={DEMO_COMMAND.icon}
          variant="tinted"
          style={styles.demoButton}
          onPress={() => runCommand(DEMO_COMMAND)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  demoButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
