import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './feedback/Confirm';
import { ToastProvider } from './feedback/Toast';
import { ClearanceProvider } from './layout/clearance';
import { paperTheme, routerTheme } from './libraryThemes';
import { ThemeContext, themes } from './useTheme';

void SplashScreen.preventAutoHideAsync();

const fontFiles = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  Fraunces_700Bold,
  ...MaterialCommunityIcons.font,
};

export function UiProviders({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const reducedMotion = useReducedMotion();
  const paper = useMemo(() => paperTheme(theme, reducedMotion), [theme, reducedMotion]);
  const navigation = useMemo(() => routerTheme(theme), [theme]);

  // A font that fails to load must not keep a parent from the monitor: the system's stands in.
  const [loaded, failure] = useFonts(fontFiles);
  const ready = loaded || failure !== null;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider value={navigation}>
              <PaperProvider theme={paper}>
                <StatusBar style="auto" />
                <ClearanceProvider>
                  <ToastProvider>
                    <ConfirmProvider>
                      <Portal.Host>{children}</Portal.Host>
                    </ConfirmProvider>
                  </ToastProvider>
                </ClearanceProvider>
              </PaperProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
