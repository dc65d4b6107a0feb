import * as SplashScreen from 'expo-splash-screen';

/** Otherwise it goes at the first render, which is blank until the fonts and session are read. */
export function holdLaunchScreen(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideLaunchScreen(): void {
  SplashScreen.hide();
}
