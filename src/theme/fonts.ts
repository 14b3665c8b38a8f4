import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { typeface } from './tokens';

export const loadFonts = (): Promise<void> =>
  loadAsync({
    [typeface.regular]: Inter_400Regular,
    [typeface.medium]: Inter_600SemiBold,
    [typeface.heavy]: Inter_700Bold,
    ...Feather.font,
  });
