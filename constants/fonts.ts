import { fonts } from './tokens';

export const fontAssets = {
  [fonts.heading]: require('@expo-google-fonts/bricolage-grotesque/800ExtraBold/BricolageGrotesque_800ExtraBold.ttf'),
  [fonts.body]: require('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf'),
  [fonts.bodyStrong]: require('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf'),
  [fonts.spelling]: require('@expo-google-fonts/andika/Andika_700Bold.ttf'),
};
