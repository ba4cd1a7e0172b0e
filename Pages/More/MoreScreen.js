import { Chips } from "../../Components/Chips.js";
import { BrandHeader } from "../../Components/Header.js";
import { OvenTruck } from "../../Components/Hero.js";
import { Section } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { Screen } from "../../Components/Screen.js";
import { APPEARANCES } from "../../constants/theme.js";
import { useStores } from "../../context/AppContext.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useOption } from "../../hooks/useSaved.js";
import { useSession } from "../../hooks/useSession.js";
import { callPhone, writeMail } from "../../utils/contactLinks.js";

function ContactUs() {
  const { businessName, businessPhone, businessEmail } = useBusiness();
  if (!businessPhone && !businessEmail) return null;
  return (
    <Section title={`Contact ${businessName}`}>
      {businessPhone !== "" && (
        <ListRow
          icon="phone-outline"
          tone="basil"
          title="Call us"
          detail={businessPhone}
          onPress={() => callPhone(businessPhone)}
        />
      )}
      {businessEmail !== "" && (
        <ListRow
          icon="email-outline"
          tone="sky"
          title="Write to us"
          detail={businessEmail}
          onPress={() => writeMail(businessEmail)}
        />
      )}
    </Section>
  );
}

export function MoreScreen({ navigation }) {
  const { personal } = useStores();
  const { user } = useSession();
  const appearance = useOption("appearance");
  const open = (name) => () => navigation.navigate(name);

  return (
    <Screen
      header={
        <BrandHeader
          title="More"
          subtitle={user ? `Signed in as ${user.email}` : "No account needed to plan or ask"}
          action={<OvenTruck width={88} />}
        />
      }
    >
      <Section title="Yours">
        <ListRow
          icon="cake-variant-outline"
          tone="crust"
          title="My Celebrations"
          detail="Favorites, dietary needs and dates"
          onPress={open("Celebrations")}
        />
        <ListRow
          icon="account-outline"
          title="Account"
          detail={user ? "Your events and documents" : "Sign in for your events and documents"}
          onPress={open("Account")}
        />
        <ListRow
          icon="shield-lock-outline"
          tone="basil"
          title="Privacy"
          detail="What is saved, and what was sent"
          onPress={open("Privacy")}
        />
      </Section>
      <Section title="Appearance">
        <Chips
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(chosen) => personal.setOption("appearance", chosen)}
        />
      </Section>
      <ContactUs />
      <ListRow
        icon="information-outline"
        tone="muted"
        title="About"
        detail="Who we are, and how it works"
        onPress={open("About")}
      />
    </Screen>
  );
}
