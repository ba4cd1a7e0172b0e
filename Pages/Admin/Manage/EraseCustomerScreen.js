import { formatDay } from "@fornovia/domain/format.js";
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

const describeDeal = ({ name, title, date }) => `${name}: ${title}, ${formatDay(date)}`;

/** One line for each thing that would go. */
const listOf = ({ named, accounts, mails }) =>
  [
    ...named.deals.map(describeDeal),
    ...named.events.map((title) => `The event “${title}”`),
    ...named.documents.map((title) => `The document “${title}”`),
    ...named.mentions.map(
      ({ name, title }) =>
        `Only the contact details of ${name} in “${title}”, which stays with its documents`,
    ),
    accounts > 0 && "Their account",
    mails > 0 && "Their mail",
  ].filter(Boolean);

export function EraseCustomerScreen({ navigation }) {
  const { adminApi } = useServices();
  const toast = useToast();
  const { dialog, ask } = useDialog();

  async function erase(customer) {
    const records = await adminApi.countCustomer(customer);
    const found = listOf(records);
    if (records.obstacle) throw refuseField("email", records.obstacle);
    if (found.length === 0) throw refuseField("email", "You have nothing under that address.");
    const question = {
      title: `Erase ${customer.email}?`,
      text: ["This can't be undone. It erases:", ...found].join("\n• "),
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
