import { PRIVACY_POLICY_PATH } from "@fornovia/domain/appLinks.js";
import { Linking } from "react-native";
import { ListRow } from "../../Components/ListRow.js";
import { useServices } from "../../context/AppContext.js";

export function PrivacyPolicyRow() {
  const { resolveUrl } = useServices();
  return (
    <ListRow
      icon="shield-lock-outline"
      tone="basil"
      title="Privacy policy"
      detail="What we keep, and who handles it"
      onPress={() => Linking.openURL(resolveUrl(PRIVACY_POLICY_PATH))}
    />
  );
}
