import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ToolPanel } from '@/src/components/editor-shared/ToolPanel';
import { Button } from '@/src/components/primitives/Button';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import type { Sequence } from '@/src/storage/records/sequence';

import { LayerPanel } from './panels/LayerPanel';
import { MixPanel } from './panels/MixPanel';
import { QuantisePanel } from './panels/QuantisePanel';
import { TrimPanel } from './panels/TrimPanel';
import { Timeline } from './timeline/Timeline';
import { TimelineToolbar } from './timeline/TimelineToolbar';
import { useZoom } from './timeline/useZoom';
import type { ToolName } from './toolTabs';
import type { EditorPlayback } from './useEditorPlayback';
import { useMix } from './useMix';
import type { TrimForm } from './useTrimForm';
import { WorkspaceToolbar } from './WorkspaceToolbar';

type Props = {
  sequence: Sequence;
  tool: Exclude<ToolName, 'steps'>;
  trimForm: TrimForm;
  playback: EditorPlayback;
  onToolChange(tool: ToolName): void;
};

/** The mix and its lanes, above the panel of the active tool. */
export function TimelineWorkspace({
  sequence,
  tool,
  trimForm,
  playback,
  onToolChange,
}: Props): ReactElement {
  const mix = useMix(sequence);
  const zoom = useZoom(mix.plan.lengthFrames);
  const [selectedLayerId, setSelectedLayerId] = useState<string | null>(null);
  const layer = sequence.layers.find(({ id }) => id === selectedLayerId) ?? sequence.layers.at(0);
  const isLayerTool = tool === 'layer' || tool === 'quantise';

  const selectLayer = useCallback(
    (layerId: string) => {
      setSelectedLayerId(layerId);
      if (!isLayerTool) {
        onToolChange('layer');
      }
    },
    [isLayerTool, onToolChange],
  );

  if (!layer) {
    return (
      <>
        <WorkspaceToolbar sequenceId={sequence.id} />
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="waveform"
            title="No hits yet"
            message="Record on the pads, or tap a beat into the step editor.">
            <Button label="Add steps" variant="tinted" onPress={() => onToolChange('steps')} />
          </EmptyState>
        </ScrollView>
      </>
    );
  }

  return (
    <>
      <TimelineToolbar
        sequence={sequence}
        selection={trimForm.selection}
        zoom={zoom}
        isClipping={Boolean(mix.levels.value?.clippedRanges.length)}
        onClippingPress={() => onToolChange('mix')}
      />
      <Timeline
        sequence={sequence}
        mix={mix}
        zoom={zoom}
        trimForm={trimForm}
        playback={playback}
        selectedLayerId={isLayerTool ? layer.id : null}
        onLayerPress={selectLayer}
      />
      <ToolPanel>
        {tool === 'trim' && <TrimPanel form={trimForm} />}
        {tool === 'layer' && <LayerPanel sequence={sequence} layer={layer} />}
        {tool === 'quantise' && <QuantisePanel sequenceId={sequence.id} layer={layer} />}
        {tool === 'mix' && <MixPanel sequence={sequence} levels={mix.levels} />}
      </ToolPanel>
    </>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
