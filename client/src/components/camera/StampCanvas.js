import { useEffect, useRef } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { JPEG_QUALITY } from "../../services/images";
import StampBar from "./StampBar";

const STAMP_TIMEOUT_MS = 10_000;
const FONT_SIZE_PIXELS = 38;

const StampCanvas = ({ job: { image, houseName, timeText, resolve, reject } }) => {
  const canvasRef = useRef(null);
  // view-shot's output is the view's size times the pixel ratio.
  const pixelRatio = PixelRatio.get();
  const size = { width: image.width / pixelRatio, height: image.height / pixelRatio };

  useEffect(() => {
    const timer = setTimeout(
      () => reject(new Error(`stamping exceeded ${STAMP_TIMEOUT_MS} ms`)),
      STAMP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [reject]);

  // The image is drawn in the frame after it has loaded.
  const captureCanvas = () =>
    requestAnimationFrame(() =>
      captureRef(canvasRef, { format: "jpg", quality: JPEG_QUALITY }).then(resolve, reject),
    );

  return (
    <View ref={canvasRef} collapsable={false} style={[styles.canvas, size]}>
      <Image
        source={{ uri: image.uri }}
        fadeDuration={0}
        style={size}
        onLoad={captureCanvas}
        onError={() => reject(new Error("image to stamp failed to load"))}
      />
      <StampBar
        houseName={houseName}
        timeText={timeText}
        fontSize={FONT_SIZE_PIXELS / pixelRatio}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { position: "absolute" },
});

export default StampCanvas;
