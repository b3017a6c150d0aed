import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const FONT_SOURCES = {
  Manrope_500Medium,
  Manrope_700Bold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};
