import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useWindowDimensions, View } from "react-native";

import AppText from "./AppText";

/** What the back button and one header button leave of the window's width. */
const BUTTONS_WIDTH = 128;

/** Sets the native stack header of the screen that renders it. `action` is its right button. */
const StackHeader = ({ title, subtitle, action }) => {
  const navigation = useNavigation();
  const maxWidth = useWindowDimensions().width - BUTTONS_WIDTH;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => (
        <View style={{ maxWidth }}>
          {title && (
            <AppText
              role="heading"
              aria-level={1}
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
              {subtitle}
            </AppText>
          )}
        </View>
      ),
      headerRight: action ? () => action : undefined,
    });
  }, [navigation, title, subtitle, action, maxWidth]);

  return null;
};

export default StackHeader;
