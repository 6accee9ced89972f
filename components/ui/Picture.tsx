import { Image, type ImageStyle, type StyleProp } from 'react-native';

import { pictures, type PictureName } from '@/constants/pictures';

type PictureProps = { name: PictureName; size: number; style?: StyleProp<ImageStyle> };

/** A decorative picture. It has no label, because a label could reveal the word being spelled. */
export function Picture({ name, size, style }: PictureProps) {
  return (
    <Image
      source={pictures[name]}
      style={[{ width: size, height: size }, style]}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      aria-hidden
    />
  );
}
