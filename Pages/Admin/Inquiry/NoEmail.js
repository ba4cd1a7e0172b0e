import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../Components/Button.js";
import { useDialog } from "../../../Components/Dialog.js";
import { Notice } from "../../../Components/Notice.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";

/** For a deal that was taken by phone without one. Erase a customer can't find it, so it is erased here. */
export function NoEmail({ inquiry: { id, deal }, onAdd }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const { dialog, ask } = useDialog();

  async function erase() {
    const text =
      "This can't be undone. It erases this event's versions, notes and documents, and nothing else of theirs.";
    if (!(await ask({ title: `Erase ${deal.contact.name}?`, text, yes: "Erase" }))) return;
    await adminApi.eraseDeal(id);
    toast("Erased.");
    navigation.popTo("Tabs", { screen: "Admin", params: { section: "inbox" } });
  }

  return (
    <Notice tone="muted" icon="email-outline" text="They have no email, so no mail goes.">
      <Button kind="outline" label="Add an email" onPress={onAdd} />
      <Button kind="quiet" label="Erase them" onPress={erase} />
      {dialog}
    </Notice>
  );
}
