import type { ReactElement, ReactNode } from 'react';

import { FooterClock, PlaybackFooter } from '@/src/components/editor-shared/PlaybackFooter';
import { IconButton } from '@/src/components/primitives/IconButton';
import type { Sequence } from '@/src/storage/records/sequence';

import type { TrackPreview } from './useTrackPreview';

type Props = {
  track: Sequence | undefined;
  preview: TrackPreview;
  /** The screen's main button. */
  children: ReactNode;
};

export function TrackFooter({ track, preview, children }: Props): ReactElement {
  const { isPlaying, getPositionMs, playFrom, stopPlayback } = preview;

  return (
    <PlaybackFooter>
      <IconButton
        label={isPlaying ? 'Stop track' : 'Play track'}
        icon={isPlaying ? 'stop' : 'play'}
        disabled={!track}
        onPress={() => (isPlaying ? stopPlayback() : playFrom(0))}
      />
      <FooterClock isRunning={isPlaying} getTimeMs={getPositionMs} idleTimeMs={track?.lengthMs} />
      {children}
    </PlaybackFooter>
  );
}
