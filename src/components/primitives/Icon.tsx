import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/constants/colorTokens';
import { ICONS, type IconName } from '@/constants/icons';
import { useColors } from '@/src/theme/useColors';

/** The Material Symbols font has only outlines, and transport icons must be solid. */
const SOLID_PATHS: Partial<Record<IconName, string>> = {
  play: 'M6.5 5.1v13.8a1.1 1.1 0 0 0 1.66.95l11.6-6.9a1.1 1.1 0 0 0 0-1.9L8.16 4.15A1.1 1.1 0 0 0 6.5 5.1z',
  stop: 'M7 5h10a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z',
};

type Props = { name: IconName; size?: number; color?: ColorRole };

export function Icon({ name, size = 22, color = 'text' }: Props): ReactElement {
  const tintColor = useColors()[color];
  const solidPath = SOLID_PATHS[name];
  const frame = { width: size, height: size };
  // Android draws a symbol as text, which the system's text size would scale out of its frame.
  const symbolSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;

  return (
    <View aria-hidden style={frame}>
      {solidPath ? (
        <Svg {...frame} viewBox="0 0 24 24">
          <Path d={solidPath} fill={tintColor} />
        </Svg>
      ) : (
        <SymbolView name={ICONS[name]} size={symbolSize} style={frame} tintColor={tintColor} />
      )}
    </View>
  );
}
