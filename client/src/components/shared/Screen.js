import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext } from "@react-navigation/elements";
import { useContext } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "../../styles/theme";
import Column from "./Column";
import ConnectivityStrip from "./ConnectivityStrip";
import Footer from "./Footer";

/** The frame of a screen: `header`, the connectivity strip, the content, and a `footer` of actions. */
const Screen = ({ header, footer, children }) => {
  const insets = useSafeAreaInsets();
  const stackHeaderHeight = useContext(HeaderHeightContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, footer && styles.withFooter, { paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isAboveTabBar ? 0 : stackHeaderHeight}
        style={styles.screen}
      >
        {header}
        <ConnectivityStrip />
        <Column isFlexible>{children}</Column>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.neutral[50] },
  withFooter: { backgroundColor: colors.white },
});

export default Screen;
