import { formatCount } from "@fornovia/domain/format.js";
import { emailOnlySchema } from "@fornovia/domain/people/signIn.js";
import { useDialog } from "../../../Components/Dialog.js";
import { Text } from "../../../Components/Text.js";
import { FormFields } from "../../../Components/form/FormFields.js";
import { FormScreen } from "../../../Components/form/FormScreen.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useForm } from "../../../hooks/useForm.js";
import { Refusal, refuseField } from "../../../utils/refusal.js";

const FIELDS = [{ name: "email", label: "Customer's email", kind: "email" }];
const NOUNS = { plans: "plan", events: "event", documents: "document", accounts: "account" };

export function EraseCustomerScreen({ navigation }) {
  const { adminApi } = useServices();
  const toast = useToast();
  const { dialog, ask } = useDialog();

  async function erase(customer) {
    const counts = await adminApi.countCustomer(customer);
    const found = Object.keys(NOUNS)
      .filter((kind) => counts[kind] > 0)
      .map((kind) => formatCount(counts[kind], NOUNS[kind]));
    if (found.length === 0) throw refuseField("email", "You have nothing under that address.");
    const question = {
      title: `Erase ${customer.email}?`,
      text: `This erases ${found.join(", ")}, with their inquiries and mail. It can't be undone.`,
      yes: "Erase",
    };
    if (!(await ask(question))) throw new Refusal("Nothing was erased.");
    await adminApi.eraseCustomer(customer);
    toast("Erased.");
  }

  const form = useForm({
    fields: FIELDS,
    schema: emailOnlySchema,
    save: erase,
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} title="Erase a customer" saveLabel="Find their records">
      <Text>
        You see what would go before anything is erased. A booked time stays blocked in your
        calendar, without their name. Backups keep their records until those backups are replaced.
      </Text>
      <FormFields form={form} />
      {dialog}
    </FormScreen>
  );
}
