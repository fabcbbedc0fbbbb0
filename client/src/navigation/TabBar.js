import { StyleSheet, View } from "react-native";

import AppText from "../components/shared/AppText";
import CountBadge from "../components/shared/CountBadge";
import Icon from "../components/shared/Icon";
import Touchable from "../components/shared/Touchable";
import { colors } from "../styles/theme";

/** The bottom bar with icons or, with `isTop`, the underlined text tabs of House Detail. */
const TabBar = ({ state, descriptors, navigation, insets, isTop }) => {
  const renderTab = (route, index) => {
    const { title, iconName, tabBarBadge = 0 } = descriptors[route.key].options;
    const isSelected = index === state.index;
    const color = isSelected ? colors.primary[700] : colors.neutral[500];
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route.name, route.params)}
        style={isTop ? [styles.topTab, isSelected && styles.selectedTopTab] : styles.bottomTab}
      >
        {iconName && <Icon name={iconName} size={22} color={color} />}
        <AppText
          variant={isTop ? "label" : "badge"}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </AppText>
        <CountBadge count={tabBarBadge} style={styles.badge} />
      </Touchable>
    );
  };
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        isTop ? styles.topBar : [styles.bottomBar, { paddingBottom: insets.bottom }],
      ]}
    >
      {state.routes.map(renderTab)}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderColor: colors.neutral[200], backgroundColor: colors.white },
  topBar: { borderBottomWidth: 1 },
  bottomBar: { borderTopWidth: 1 },
  topTab: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selectedTopTab: { borderColor: colors.primary[700] },
  bottomTab: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  badge: { position: "absolute", top: 3, left: "53%" },
});

export default TabBar;
