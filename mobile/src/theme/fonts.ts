// Weight by weight: the package's index would bundle all five.
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Fredoka_700Bold } from '@expo-google-fonts/fredoka/700Bold';

export const FONT_FILES = { Fredoka_600SemiBold, Fredoka_700Bold };
