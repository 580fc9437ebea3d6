import { Image } from 'expo-image';

const CORNER_RADIUS_RATIO = 0.225;

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps) {
  return (
    <Image
      aria-hidden
      source={require('../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
