import { StyleSheet } from "react-native";

import { colors } from "../../styles/theme";
import AppText from "../shared/AppText";
import Row from "../shared/Row";

/** The same bar previews the stamp in the viewfinder and is burned into the photo. */
const StampBar = ({ houseName, timeText, fontSize }) => {
  const textProps = { variant: "label", color: colors.white, allowFontScaling: false };
  const textStyle = { fontSize, lineHeight: fontSize * 1.4 };
  return (
    <Row
      gap={fontSize}
      style={[styles.bar, { paddingHorizontal: fontSize, paddingVertical: fontSize * 0.6 }]}
    >
      <AppText {...textProps} style={[textStyle, styles.houseName]}>
        {houseName}
      </AppText>
      <AppText {...textProps} style={textStyle}>
        {timeText}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { position: "absolute", left: 0, right: 0, bottom: 0, backgroundColor: colors.photoOverlay },
  houseName: { flex: 1 },
});

export default StampBar;
