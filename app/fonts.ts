import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { FONT } from '@/constants/theme';

export const FONTS = {
  [FONT.regular]: Inter_500Medium,
  [FONT.bold]: Inter_700Bold,
  ...Ionicons.font,
};
