import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

/** Returns true once loading has settled. After a load error the system fonts are used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Fraunces_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
