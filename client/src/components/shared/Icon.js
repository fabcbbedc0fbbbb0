import Feather from "@expo/vector-icons/Feather";

import { colors } from "../../styles/theme";

/** Decorative: the control or the text beside it carries the label. */
const Icon = ({ name, size = 20, color = colors.neutral[500], style }) => (
  <Feather name={name} size={size} color={color} style={style} aria-hidden />
);

export default Icon;
