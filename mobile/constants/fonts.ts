import arabicRegular from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
import arabicSemibold from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf';
import arabicBold from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf';
import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interSemibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { Language } from '@workforce/core/organisation';
import { loadAsync } from 'expo-font';
import type { FontWeight } from './theme';

const FILES: Record<Language, Record<FontWeight, number>> = {
  en: { regular: interRegular, semibold: interSemibold, bold: interBold },
  ar: { regular: arabicRegular, semibold: arabicSemibold, bold: arabicBold },
};

export const fontFamily = (language: Language, weight: string): string => `${language}-${weight}`;

export async function loadFonts(language: Language): Promise<void> {
  const faces = Object.entries(FILES[language]).map(([weight, file]) => [fontFamily(language, weight), file]);
  // The system's font is better than no app.
  await loadAsync({ ...Ionicons.font, ...Object.fromEntries(faces) }).catch(() => undefined);
}
