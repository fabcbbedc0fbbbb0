import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

/** For a screen whose top is dark. It applies only while that screen is focused. */
const LightStatusBar = () => useIsFocused() && <StatusBar style="light" />;

export default LightStatusBar;
