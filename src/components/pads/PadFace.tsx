import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Icon } from '@/src/components/primitives/Icon';
import { Waveform } from '@/src/components/primitives/Waveform';
import { useIsWideWindow } from '@/src/hooks/useIsWideWindow';
import type { PadAssignment } from '@/src/storage/records/pack';
import { THUMBNAIL_FULL_SCALE } from '@/src/storage/records/sample';
import { applyOpacity } from '@/src/theme/applyOpacity';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { FILL_RADIUS_PT, LABEL_STRIP_PT } from './padGeometry';
import { PadLight } from './PadLight';

const BORDER_PT = 2;
const TINT_OPACITY = 0.16;

type Props = {
  pad: PadAssignment;
  /** Undefined for an empty pad. */
  peaks?: readonly number[];
  label: string;
  /** Set for a pad that is played by holding, whose label strip is then marked. */
  modeText?: string;
  badge?: string;
  isEditing: boolean;
};

export function PadFace({ pad, peaks, label, modeText, badge, isEditing }: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const isWide = useIsWideWindow();
  const color = peaks ? pad.color : colors.track;

  return (
    <View
      style={[
        styles.face,
        { borderColor: color, backgroundColor: applyOpacity(color, TINT_OPACITY) },
      ]}>
      <PadLight padIndex={pad.padIndex} color={color} />
      <View style={[styles.labelStrip, modeText !== undefined && { backgroundColor: color }]}>
        <AppText
          adjustsFontSizeToFit
          variant={isWide ? 'pill' : 'caption'}
          color={modeText === undefined ? 'text' : 'onBright'}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.body}>
        {peaks && (
          <Waveform
            peaks={peaks}
            fullScale={THUMBNAIL_FULL_SCALE}
            color={color}
            style={styles.waveform}
          />
        )}
        {badge !== undefined && (
          <View style={styles.badge}>
            <AppText variant="caption" color="onFill" numberOfLines={1}>
              {badge}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption">{pad.padIndex + 1}</AppText>
        {isEditing ? (
          <Icon name="edit" size={14} />
        ) : (
          <AppText variant="caption">{modeText}</AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  face: {
    flex: 1,
    borderWidth: BORDER_PT,
    borderRadius: RADIUS.tool,
    pointerEvents: 'none',
  },
  labelStrip: {
    height: LABEL_STRIP_PT - BORDER_PT,
    borderTopLeftRadius: FILL_RADIUS_PT,
    borderTopRightRadius: FILL_RADIUS_PT,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  label: { fontWeight: '600', textAlign: 'center' },
  body: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  waveform: { width: '80%', height: '64%', maxHeight: 56 },
  badge: {
    position: 'absolute',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.toast,
  },
  footer: {
    height: 18,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    opacity: 0.7,
  },
}));
