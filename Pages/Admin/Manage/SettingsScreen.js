import { settingsSchema } from "@fornovia/domain/catalog/settings.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Section } from "../../../Components/Layout.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { FormFields } from "../../../Components/form/FormFields.js";
import { FormScreen } from "../../../Components/form/FormScreen.js";
import { TextField } from "../../../Components/form/TextField.js";
import { PlaceNotice } from "../../../Components/plan/PlaceNotice.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { usePlace } from "../../../hooks/useCatalog.js";
import { useForm } from "../../../hooks/useForm.js";
import { useRemoteOnce } from "../../../hooks/useRemote.js";
import { SETTING_GROUPS } from "./settingGroups.js";

function AddressTrial({ settings }) {
  const [text, setText] = useState("");
  // A street number can have five digits too, but the ZIP code comes last.
  const { data: place, error } = usePlace({ zip: text.match(/\b\d{5}\b/g)?.at(-1) });
  return (
    <Section
      title="Try an address"
      hint="See what a guest would be told, with your saved settings."
    >
      <TextField
        label="Address or ZIP code"
        value={text}
        error={error?.message}
        onChange={setText}
      />
      {place && <PlaceNotice place={place} settings={settings} />}
    </Section>
  );
}

function SettingsForm({ group, settings }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const { title, fields, Above, triesAddresses } = SETTING_GROUPS[group];
  const form = useForm({
    fields,
    initial: settings,
    schema: settingsSchema,
    save: (values, { edit }) => adminApi.saveSettings({ ...edit, reviewed: Object.keys(values) }),
    onSaved() {
      toast("Saved.");
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={title}>
      {Above && <Above form={form} />}
      <FormFields form={form} />
      {triesAddresses && <AddressTrial settings={settings} />}
    </FormScreen>
  );
}

export function SettingsScreen({ route }) {
  const { adminApi } = useServices();
  const { group } = route.params;
  const settings = useRemoteOnce(adminApi.settingsQuery());
  return settings.data ? (
    <SettingsForm group={group} settings={settings.data} />
  ) : (
    <AwaitingScreen title={SETTING_GROUPS[group].title} source={settings} />
  );
}
