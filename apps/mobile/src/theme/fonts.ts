import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

export const bundledFonts = {
  PlexRegular: IBMPlexSansArabic_400Regular,
  PlexBold: IBMPlexSansArabic_700Bold,
  'material-community': iconFont,
};
