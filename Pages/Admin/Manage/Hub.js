import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../Components/Button.js";
import { Grid, Section } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { ScrollingBody } from "../../../Components/Screen.js";
import { useServices, useStores } from "../../../context/AppContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { useFiles } from "../../../hooks/useFiles.js";
import { AdminLink } from "./AdminLink.js";
import { BackupStatus } from "./BackupStatus.js";

const linksTo = (...names) => names.map((name) => <AdminLink key={name} to={name} />);

export function Hub() {
  const navigation = useNavigation();
  const { adminApi } = useServices();
  const { session } = useStores();
  const { shareCsv } = useFiles();
  const exporting = useAction(async () => shareCsv("Inquiries", await adminApi.exportInquiries()));

  return (
    <ScrollingBody width="page">
      <Section title="What guests see">
        <Grid least={400}>{linksTo("menu", "packages", "add-ons", "partners")}</Grid>
      </Section>
      <Section title="Your business">
        <Grid least={400}>
          {linksTo("business", "look", "questions")}
          <ListRow
            icon="qrcode"
            title="Link and QR code"
            detail="For your website and your truck"
            onPress={() => navigation.navigate("YourLink")}
          />
        </Grid>
      </Section>
      <Section title="Pricing">
        <Grid least={400}>{linksTo("price-rules", "service", "tax", "base", "travel")}</Grid>
      </Section>
      <Section title="Running events">
        <Grid least={400}>
          {linksTo("kitchen", "proposals", "checklist-items")}
          <ListRow
            icon="account-group-outline"
            tone="basil"
            title="Colleagues"
            detail="Who else can use Admin"
            onPress={() => navigation.navigate("Colleagues")}
          />
        </Grid>
      </Section>
      <Section title="Customers">
        <Grid least={400}>
          {linksTo("events", "documents")}
          <ListRow
            icon="table-arrow-down"
            tone="sky"
            title="Export inquiries"
            detail={exporting.isBusy ? "Preparing the file" : "A CSV file for Excel"}
            onPress={exporting.run}
          />
          <ListRow
            icon="account-remove-outline"
            tone="muted"
            title="Erase a customer"
            detail="When they ask to be forgotten"
            onPress={() => navigation.navigate("EraseCustomer")}
          />
        </Grid>
      </Section>
      <Section title="Backups">
        <BackupStatus />
      </Section>
      <Button kind="outline" icon="logout" label="Sign out" onPress={session.signOut} />
    </ScrollingBody>
  );
}
