import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { usePhotoSource } from "../../hooks/photos";
import { colors, spacing } from "../../styles/theme";
import AppText from "../shared/AppText";

const MAX_SCALE = 4;

const ZoomablePhoto = ({ photo, size, isZoomed, onZoomChange }) => {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, true);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  // Keeps the scaled photo covering its page.
  const updateTransform = (scaleChange, changeX, changeY) => {
    "worklet";
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (size.width * (scale - 1)) / 2;
    const maxY = (size.height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(previous.x + changeX, -maxX, maxX),
      y: clamp(previous.y + changeY, -maxY, maxY),
    });
  };
  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => updateTransform(scaleChange, 0, 0))
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => updateTransform(1, changeX, changeY));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const [failedSource, setFailedSource] = useState(null);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)} touchAction="pan-x">
      <View collapsable={false} style={[styles.page, size]}>
        {source && source !== failedSource ? (
          <Animated.View style={[size, animatedStyle]}>
            <ActivityIndicator aria-hidden color={colors.white} style={StyleSheet.absoluteFill} />
            <Image
              source={source}
              accessibilityLabel={photo.stampText}
              contentFit="contain"
              style={size}
              onError={() => setFailedSource(source)}
            />
          </Animated.View>
        ) : (
          <AppText color={colors.white} isCentered style={styles.message}>
            {t(source ? "photos.loadFailed" : "photos.notReceived")}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  page: { justifyContent: "center", overflow: "hidden" },
  message: { padding: spacing.xxl },
});

export default ZoomablePhoto;
