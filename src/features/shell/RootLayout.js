import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AccountBoundary, SessionProvider } from '../../api/SessionProvider';
import { ConfirmDialogHost } from '../../components/ui/ConfirmDialog';
import { SheetHost } from '../../components/ui/SheetHost';
import { ToastHost } from '../../components/ui/ToastHost';
import { useStackOptions } from '../../components/ui/useStackOptions';
import { ThemeScope } from '../../theme/ThemeScope';
import { useAppFonts } from '../../theme/useAppFonts';
import { useColors } from '../../theme/useColors';
import { AccountEffects } from './AccountEffects';

// A route group is a navigator, which keeps its history when the account changes.
function renderScreenLayout({ route, children }) {
  const isRouteGroup = route.name.startsWith('(');
  return isRouteGroup ? children : <AccountBoundary>{children}</AccountBoundary>;
}

function RootNavigator() {
  const { background } = useColors();
  const stackOptions = useStackOptions();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={stackOptions} screenLayout={renderScreenLayout} />
      <AccountBoundary>
        <AccountEffects />
      </AccountBoundary>
    </ThemeProvider>
  );
}

export function RootLayout() {
  const areFontsReady = useAppFonts();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeScope>
          <SessionProvider>
            <ConfirmDialogHost>
              <SheetHost>{areFontsReady && <RootNavigator />}</SheetHost>
            </ConfirmDialogHost>
          </SessionProvider>
          <ToastHost />
        </ThemeScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
