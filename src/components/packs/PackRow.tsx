import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadPack } from '@/src/actions/loadPack';
import type { ActionResult } from '@/src/actions/runAction';
import { startFromDemo } from '@/src/actions/startFromDemo';
import { Button } from '@/src/components/primitives/Button';
import { IconButton } from '@/src/components/primitives/IconButton';
import { ListRow } from '@/src/components/primitives/ListRow';
import { Separator } from '@/src/components/primitives/Separator';
import { useApp } from '@/src/hooks/useApp';
import { usePreview } from '@/src/hooks/usePreview';
import { createDemoSequence } from '@/src/recording/createDemoSequence';
import type { Demo, Pack } from '@/src/storage/records/pack';
import { SPACING } from '@/src/theme/tokens';

import { describePack } from './packListing';
import { showPackMenu } from './packMenu';
import { PackThumbnail } from './PackThumbnail';

type Props = { pack: Pack; onOpenPads(): void };

export const PackRow = memo(function PackRow({ pack, onOpenPads }: Props): ReactElement {
  const app = useApp();
  const { isPlaying, togglePreview } = usePreview();
  const { name, demo } = pack;

  async function openPadsAfter(action: Promise<ActionResult>): Promise<void> {
    if ((await action).status === 'done') {
      onOpenPads();
    }
  }

  const onLoad = (): void => void openPadsAfter(loadPack(app, pack.id));
  const onStartFromDemo = (): void => void openPadsAfter(startFromDemo(app, pack));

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
              onPress={() => void showPackMenu(app, pack, { onLoad, onStartFromDemo })}
            />
          </>
        }
        onPress={onLoad}
      />
      {isPlaying && (
        <Button
          isCompact
          label="Start from demo"
          icon="layers"
          variant="tinted"
          style={styles.demoButton}
          onPress={onStartFromDemo}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  demoButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
