import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';

export const bundledFonts = {
  PlexRegular: IBMPlexSansArabic_400Regular,
  PlexBold: IBMPlexSansArabic_700Bold,
};
