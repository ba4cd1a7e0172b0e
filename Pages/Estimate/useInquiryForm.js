import { contactSchema } from "@fornovia/domain/people/contact.js";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { CONTACT_FIELDS } from "../../constants/contactFields.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useSteady } from "../../hooks/useSteady.js";
import { feelSuccess } from "../../utils/haptics.js";

/** The contact's form. It keeps what is typed, and submitting it sends the plan. */
export function useInquiryForm(plan, { snapshot, estimate }) {
  const { personal, plans, saved, sending } = useStores();
  const navigation = useNavigation();
  const toast = useToast();

  function showPlan(isNew) {
    if (isNew) feelSuccess();
    else toast("Nothing has changed since you sent this.");
    // Back from the sent plan leads out of the steps, not into them.
    navigation.reset({
      index: 1,
      routes: [navigation.getState().routes[0], { name: "Plan", params: { planId: plan.id } }],
    });
    plans.update(plan.id, { step: 0 });
  }

  const form = useForm({
    fields: CONTACT_FIELDS,
    initial: plan.contact ?? saved.getState().contacts.own,
    schema: contactSchema,
    save: (contact) => sending.submit(plan.id, { contact, plan: snapshot, estimate }),
    onSaved: showPlan,
  });

  // A plan that was sent has a contact of its own.
  const keep = useSteady(({ values: { ...contact } }) =>
    plan.contact ? plans.update(plan.id, { contact }) : personal.saveContact(contact),
  );
  const { subscribe } = form;
  useEffect(() => subscribe({ formState: { values: true }, callback: keep }), [subscribe, keep]);

  return form;
}
