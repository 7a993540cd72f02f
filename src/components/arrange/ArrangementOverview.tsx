import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Cell, CellGroup } from '@/src/components/primitives/CellGroup';
import { TrackOverview } from '@/src/components/track/TrackOverview';
import type { TrackPreview } from '@/src/components/track/useTrackPreview';
import { useMixSource } from '@/src/hooks/useMixSource';
import type { ArrangedTrack } from '@/src/recording/arrange/arrangeSequences';
import { getLayerColor } from '@/src/theme/layerColors';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';
import type { UserFacingError } from '@/src/utils/errors';

type Props = {
  arranged: ArrangedTrack | undefined;
  error: UserFacingError | null;
  preview: TrackPreview;
};

/** The overview of the track, or the reason why it cannot be made. */
export function ArrangementOverview({ arranged, error, preview }: Props): ReactElement {
  const source = useMixSource();

  return (
    <View style={styles.frame}>
      {arranged && (
        <TrackOverview
          track={arranged.track}
          sections={arranged.entrySections.map(({ entry, ...section }) => ({
            ...section,
            color: getLayerColor(entry.colorIndex),
          }))}
          source={source}
          preview={preview}
        />
      )}
      {error && (
        <CellGroup>
          <Cell>
            <AppText accessibilityRole="alert" variant="headline" color="dangerText">
              {error.message}
            </AppText>
            <AppText variant="subtitle" color="secondaryText">
              {error.detail}
            </AppText>
          </Cell>
        </CellGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
