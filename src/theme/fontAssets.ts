import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

/** Imported per weight, because a package's index bundles every weight. */
export const fontAssets = {
  BarlowSemiCondensed_700Bold,
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  ...MaterialCommunityIcons.font,
};
