import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Welcome } from "../../../Components/Welcome.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useBusiness } from "../../../hooks/useBusiness.js";

/** The top of Home on a phone, as it would be if the form were saved. */
export function LookPreview({ form }) {
  const business = { ...useBusiness(), ...useWatch({ control: form.control }) };
  return <Welcome business={business} style={useStyles(stylesFor).preview} />;
}

const stylesFor = ({ radius, width }) =>
  StyleSheet.create({
    preview: {
      width: "100%",
      maxWidth: width.dialog,
      alignSelf: "center",
      borderRadius: radius.xl,
    },
  });
