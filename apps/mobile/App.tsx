import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { launch, watchDevice } from './src/application/session/launch';
import { languageOf, usePreferences } from './src/application/preferences';
import { useSession } from './src/application/session/session';
import { directionProps } from './src/device/ui/direction';
import { hideLaunchScreen, holdLaunchScreen } from './src/device/ui/launchScreen';
import { LanguageContext } from './src/i18n/translation';
import { AppNavigation } from './src/navigation/AppNavigation';
import { AppBanners } from './src/screens/shared/AppBanners';
import { LaunchTroubleScreen } from './src/screens/signIn/LaunchTroubleScreen';
import { bundledFonts } from './src/theme/fonts';
import { PaletteContext, palettes } from './src/theme/palette';

// Off by default in a browser, where the tabs left behind would stay within the keyboard's reach.
enableScreens();
holdLaunchScreen();

export function App() {
  const [fontsLoaded, fontError] = useFonts(bundledFonts);
  const preferences = usePreferences();
  const launching = useSession(({ phase }) => phase === 'launching');
  const troubled = useSession(({ phase }) => phase === 'unreadable' || phase === 'otherTab');
  const systemScheme = useColorScheme();
  const language = languageOf(preferences);
  const dark =
    (preferences.appearance === 'system' ? systemScheme : preferences.appearance) === 'dark';
  const palette = dark ? palettes.dark : palettes.light;

  useEffect(() => {
    void launch();
    return watchDevice();
  }, []);

  const ready = !launching && (fontsLoaded || !!fontError);
  useEffect(() => {
    if (ready) hideLaunchScreen();
  }, [ready]);

  return (
    <SafeAreaProvider style={{ backgroundColor: palette.ground }}>
      <KeyboardProvider>
        <LanguageContext value={language}>
          <PaletteContext value={palette}>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
              <View style={styles.frame} {...directionProps(language === 'ar')}>
                {ready && <AppBanners />}
                {ready && (troubled ? <LaunchTroubleScreen /> : <AppNavigation />)}
              </View>
            </SafeAreaView>
            <StatusBar style={dark ? 'light' : 'dark'} />
          </PaletteContext>
        </LanguageContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
});
