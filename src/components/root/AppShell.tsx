import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colorTokens';
import { ToastTimer } from '@/src/components/feedback/ToastTimer';
import { useApp } from '@/src/hooks/useApp';
import { useSetting } from '@/src/hooks/useSetting';
import { ColorsContext } from '@/src/theme/useColors';

type Props = { children: ReactNode };

/** Provides the theme, and keeps the splash screen up until the pads can be played. */
export function AppShell({ children }: Props): ReactElement {
  const { launch, services } = useApp();
  const isPlayable = useStore(launch, ({ phase }) => phase !== 'starting');
  const [theme] = useSetting('theme');
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => services.setSystemTheme(theme), [services, theme]);

  useEffect(() => {
    if (isPlayable) {
      hideSplashScreen();
    }
  }, [isPlayable]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.screen }}>
      <ColorsContext value={colors}>
        <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {isPlayable && children}
          {isPlayable && <ToastTimer />}
        </ThemeProvider>
      </ColorsContext>
    </GestureHandlerRootView>
  );
}
