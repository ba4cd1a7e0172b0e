import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../../Components/ListRow.js";
import { EDITORS } from "./editors.js";
import { SETTING_GROUPS } from "./settingGroups.js";

/** A row that opens one of the editors or groups of settings, by its name. */
export function AdminLink({ to, ...look }) {
  const navigation = useNavigation();
  const { title, detail, icon, tone } = EDITORS[to] ?? SETTING_GROUPS[to];
  const open = () =>
    EDITORS[to]
      ? navigation.navigate("Records", { table: to })
      : navigation.navigate("Settings", { group: to });
  return <ListRow title={title} detail={detail} icon={icon} tone={tone} onPress={open} {...look} />;
}
