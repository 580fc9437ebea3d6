import type { Dimensions } from '@crosspaws/domain/media/thumbnail';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../hooks/core/use-theme';
import { StoredImage } from './StoredImage';
import { getZoomLayout } from './zoom-layout';

interface ZoomablePhotoProps {
  url: string;
  label: string;
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
}

/** Limits `offset` so that no edge of an image of `imageLength` moves into its frame. */
function clampOffset(offset: number, imageLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, imageLength - frameLength) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomablePhoto({
  url,
  label,
  width,
  height,
  isZoomed,
  onZoomedChange,
}: ZoomablePhotoProps) {
  const { colors } = useTheme();
  const [image, setImage] = useState<Dimensions>();
  const frame = { width, height };
  const { fittedWidth, fittedHeight, doubleTapScale, maxScale } = getZoomLayout(
    image ?? frame,
    frame,
  );
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, maxScale)))
    .onEnd(() => scheduleOnRN(onZoomedChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, fittedWidth * scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + changeY, fittedHeight * scale.get(), height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(withTiming(isZoomed ? 1 : doubleTapScale));
      scheduleOnRN(onZoomedChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), fittedWidth * scale.get(), width) },
      { translateY: clampOffset(offsetY.get(), fittedHeight * scale.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.frame, frame]}>
        <Animated.View style={zoomStyle}>
          <StoredImage
            url={url}
            size="full"
            label={label}
            contentFit="contain"
            isZoomable
            onLoad={setImage}
            style={[
              { width: fittedWidth, height: fittedHeight },
              image && { backgroundColor: colors.imageBackdrop },
            ]}
          >
            {!image && <ActivityIndicator color={colors.onMedia} style={StyleSheet.absoluteFill} />}
          </StoredImage>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
