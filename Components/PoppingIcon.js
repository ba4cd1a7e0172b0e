import { MotiView } from "moti";
import { memo } from "react";
import { View } from "react-native";
import { POP } from "../constants/motion.js";
import { AfterPaint } from "./AfterPaint.js";
import { ICON_SIZE, Icon } from "./Icon.js";

/** Springs into view. An animation is slow to set up, so the tap that caused it paints first. */
export const PoppingIcon = memo(function PoppingIcon({ size = ICON_SIZE, ...icon }) {
  return (
    <View style={{ minWidth: size, minHeight: size }}>
      <AfterPaint>
        <MotiView {...POP}>
          <Icon size={size} {...icon} />
        </MotiView>
      </AfterPaint>
    </View>
  );
});
