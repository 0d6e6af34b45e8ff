import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { typefaces } from '@/shared/theme/tokens';

/** Resolves when text can be drawn. A browser swaps fonts in by itself; a phone has to wait. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({
    [typefaces.regular]: { uri: Poppins_400Regular, display: FontDisplay.SWAP },
    [typefaces.medium]: { uri: Poppins_500Medium, display: FontDisplay.SWAP },
    ...Ionicons.font,
    // The system's typeface is better than no app.
  }).catch(() => undefined);
  if (Platform.OS !== 'web') await loading;
}
