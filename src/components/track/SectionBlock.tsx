import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import type { Section } from '@/src/storage/records/sequence';
import { applyOpacity } from '@/src/theme/applyOpacity';
import { TOUCH_TARGET_PT } from '@/src/theme/tokens';

export const SECTION_LABEL_PT = 22;

const TINT_OPACITY = 0.22;
const GAP_PT = 1;

export type ColoredSection = Section & { color: string };

type Props = { section: ColoredSection; pointsPerMs: number; onPress(): void };

/** A section that is narrower than a touch target has no name and takes no tap. */
export function SectionBlock({ section, pointsPerMs, onPress }: Props): ReactElement {
  const { name, startMs, endMs, color } = section;
  const width = Math.max(GAP_PT, (endMs - startMs) * pointsPerMs - GAP_PT);
  const tint = { backgroundColor: applyOpacity(color, TINT_OPACITY) };
  const blockStyle = [styles.block, tint, { left: startMs * pointsPerMs, width }];

  if (width < TOUCH_TARGET_PT) {
    return (
      <View style={blockStyle}>
        <View style={[styles.label, tint]} />
      </View>
    );
  }
  return (
    <Touchable accessibilityLabel={`Play from ${name}`} style={blockStyle} onPress={onPress}>
      <View style={[styles.label, tint]}>
        <AppText variant="caption" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', top: 0, bottom: 0 },
  label: { height: SECTION_LABEL_PT, justifyContent: 'center' },
  name: { paddingHorizontal: 6 },
});
