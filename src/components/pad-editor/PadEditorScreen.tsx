import { useState, type ReactElement } from 'react';

import { canTagSample, tagSample } from '@/src/actions/tagSample';
import { listTagLabels } from '@/src/audio/describeSample';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { ScrollColumn } from '@/src/components/frames/ScrollColumn';
import { CellGroup } from '@/src/components/primitives/CellGroup';
import { ListRow } from '@/src/components/primitives/ListRow';
import { useApp } from '@/src/hooks/useApp';
import { usePads, useSample } from '@/src/hooks/useLibrary';

import { AppearanceGroup } from './AppearanceGroup';
import { ChokeGroup } from './ChokeGroup';
import { PlaybackGroup } from './PlaybackGroup';
import { SampleGroup } from './SampleGroup';
import { SoundToolsGroup, type SoundToolCallbacks } from './SoundToolsGroup';
import { TagsSheet } from './TagsSheet';

type Props = SoundToolCallbacks & { padIndex: number; onOpenLibrary(): void; onClose(): void };

/** Every edit applies to the pad at once. */
export function PadEditorScreen({
  padIndex,
  onOpenLibrary,
  onClose,
  ...soundToolCallbacks
}: Props): ReactElement {
  const app = useApp();
  const pad = usePads()[padIndex];
  const sample = useSample(pad.sampleId);
  const [isTagsSheetOpen, setIsTagsSheetOpen] = useState(false);

  return (
    <ModalScreen title={`Pad ${padIndex + 1}`} background="canvas" onDone={onClose}>
      <ScrollColumn>
        <SampleGroup pad={pad} sample={sample} onOpenLibrary={onOpenLibrary} />
        {sample && <PlaybackGroup pad={pad} sample={sample} />}
        <SoundToolsGroup
          padIndex={padIndex}
          sample={sample}
          onSpread={onClose}
          {...soundToolCallbacks}
        />
        {sample && <AppearanceGroup pad={pad} />}
        {sample && <ChokeGroup pad={pad} />}
        {sample && canTagSample(sample) && (
          <CellGroup footer="Used by the library’s filters, Spread and Match tempo.">
            <ListRow
              hasChevron
              title="Family, key and tempo"
              subtitle={listTagLabels(sample).join(' · ') || 'Not set'}
              onPress={() => setIsTagsSheetOpen(true)}
            />
          </CellGroup>
        )}
      </ScrollColumn>
      {sample && isTagsSheetOpen && (
        <TagsSheet
          initialTags={sample}
          onClosed={(tags) => {
            setIsTagsSheetOpen(false);
            void tagSample(app, sample, tags);
          }}
        />
      )}
    </ModalScreen>
  );
}
