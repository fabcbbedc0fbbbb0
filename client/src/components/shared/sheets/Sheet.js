import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "../../../styles/theme";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Row from "../Row";

const DISMISS_DISTANCE = 80;
const DOUBLE_TAP_MS = 300;
const SLIDE_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 120 }] } },
  animationDuration: 180,
  animationTimingFunction: "ease-out",
};

/** A bottom sheet. `hasOwnList` gives it its full height, for content that scrolls by itself. */
const Sheet = ({ title, message, footer, hasOwnList, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [openTime] = useState(Date.now);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The second tap of a double tap would close the sheet or press its button.
      onStartShouldSetResponderCapture={() => Date.now() - openTime < DOUBLE_TAP_MS}
      style={[styles.overlay, { paddingTop: insets.top + spacing.lg }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[styles.frame, hasOwnList && styles.fullHeight, !isMotionReduced && SLIDE_IN]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row style={styles.header}>
                <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="x"
                  label={t("common.close")}
                  color={colors.neutral[600]}
                  onPress={onClose}
                />
              </Row>
            </View>
          </GestureDetector>
          {hasOwnList ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {message && <AppText color={colors.neutral[600]}>{message}</AppText>}
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  frame: { flexShrink: 1 },
  fullHeight: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.neutral[300],
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

export default Sheet;
