import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';

import { FONT } from '@/theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    [FONT.icons]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
  });
}
