import { formatCount } from "@fornovia/domain/format.js";
import { contactSchema } from "@fornovia/domain/people/contact.js";
import { useState } from "react";
import { Button, IconButton } from "../../Components/Button.js";
import { useDialog } from "../../Components/Dialog.js";
import { Card, Section } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Screen } from "../../Components/Screen.js";
import { FormSheet } from "../../Components/form/FormSheet.js";
import { Toggle } from "../../Components/form/Toggle.js";
import { CONTACT_FIELDS } from "../../constants/contactFields.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useOption, useSavedWhileShown } from "../../hooks/useSaved.js";
import { PrivacyPolicyRow } from "./PrivacyPolicyRow.js";
import { SentRecord } from "./SentRecord.js";

const SENT_STAYS = "What you have already sent stays with the caterer.";
const UNSENT_GOES = `Unsent inquiries and messages are cancelled. ${SENT_STAYS}`;

const sizeOf = (records) => Object.keys(records).length;

export function PrivacyScreen() {
  const { crashReports } = useServices();
  const { personal, saved } = useStores();
  const { plans, preferences, dates, contacts, sendings, unreadableCount } = useSavedWhileShown(
    (state) => state,
  );
  const visitCount = Object.values(plans).filter(({ isVisit }) => isVisit).length;
  const sendsCrashReports = useOption("crashReports");
  const [isEditingContact, setIsEditingContact] = useState(false);
  const { dialog, ask } = useDialog();
  const toast = useToast();

  const eraser =
    (what, erase, text = SENT_STAYS) =>
    async () => {
      if (
        !(await ask({
          title: `Erase ${what}?`,
          text: `This can't be undone. ${text}`,
          yes: "Erase",
        }))
      ) {
        return;
      }
      await erase();
      toast(`Erased ${what}.`);
    };
  const eraseButton = (count, what, ...how) =>
    count > 0 && (
      <IconButton
        icon="trash-can-outline"
        tone="tomato"
        label={`Erase ${what}`}
        onPress={eraser(what, ...how)}
      />
    );

  return (
    <Screen title="Privacy">
      <Section
        title="Saved on this device"
        hint="None of it leaves unless you send it to us, or share it."
      >
        <ListRow
          icon="account-outline"
          title="Contact details"
          detail={
            Object.values(contacts.own ?? {})
              .filter(Boolean)
              .join("\n") || "None saved"
          }
          onPress={() => setIsEditingContact(true)}
          action={eraseButton(
            sizeOf(contacts),
            "your contact details",
            personal.eraseContact,
            "Each plan you have sent keeps its own copy, until you erase the plan.",
          )}
        />
        <ListRow
          icon="notebook-outline"
          tone="sky"
          title={formatCount(sizeOf(plans), "plan")}
          detail={`With their messages and history${visitCount > 0 ? `\n${visitCount} only in this tab` : ""}`}
          action={eraseButton(sizeOf(plans), "all plans", personal.erasePlans, UNSENT_GOES)}
        />
        <ListRow
          icon="heart-outline"
          tone="basil"
          title={formatCount(sizeOf(preferences), "preference")}
          detail="Foods, interests and dietary needs"
          action={eraseButton(sizeOf(preferences), "all preferences", personal.erasePreferences)}
        />
        <ListRow
          icon="cake-variant-outline"
          tone="crust"
          title={formatCount(sizeOf(dates), "important date")}
          detail="With their reminders"
          action={eraseButton(sizeOf(dates), "all dates", personal.eraseDates)}
        />
        {unreadableCount > 0 && (
          <ListRow
            icon="alert-outline"
            tone="muted"
            title={formatCount(unreadableCount, "unreadable record")}
            detail="Damaged, or from a newer version"
            action={eraseButton(unreadableCount, "unreadable records", saved.eraseUnreadable)}
          />
        )}
      </Section>

      <SentRecord sendings={Object.values(sendings)} />

      <PrivacyPolicyRow />

      {crashReports.isAvailable && (
        <Card>
          <Toggle
            label="Send crash reports"
            hint="They say where the app failed, and nothing about you or your plans."
            value={sendsCrashReports}
            onChange={(wanted) => personal.setOption("crashReports", wanted)}
          />
        </Card>
      )}

      <Button
        kind="outline"
        icon="trash-can-outline"
        label="Erase everything"
        onPress={eraser(
          "everything on this device",
          personal.eraseEverything,
          `It also signs you out, and clears your reminders and your watch. ${UNSENT_GOES}`,
        )}
      />
      {isEditingContact && (
        <FormSheet
          title="Contact details"
          fields={CONTACT_FIELDS}
          initial={contacts.own}
          schema={contactSchema}
          save={personal.saveContact}
          onClose={() => setIsEditingContact(false)}
        />
      )}
      {dialog}
    </Screen>
  );
}
