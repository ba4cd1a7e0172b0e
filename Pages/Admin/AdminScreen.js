import { useDeferredValue } from "react";
import { Button } from "../../Components/Button.js";
import { Chips } from "../../Components/Chips.js";
import { FilterBar } from "../../Components/FilterBar.js";
import { BrandHeader } from "../../Components/Header.js";
import { Frame } from "../../Components/Screen.js";
import { Calendar } from "./Calendar/Calendar.js";
import { Inbox } from "./Inbox/Inbox.js";
import { Hub } from "./Manage/Hub.js";

const SECTIONS = { inbox: "Inbox", calendar: "Calendar", manage: "Manage" };
const VIEWS = { inbox: Inbox, calendar: Calendar, manage: Hub };

export function AdminScreen({ route, navigation }) {
  const section = Object.hasOwn(SECTIONS, route.params?.section) ? route.params.section : "inbox";
  const View = VIEWS[useDeferredValue(section)];
  const takeCall = (
    <Button
      kind="paper"
      icon="phone-outline"
      label="Phone inquiry"
      onPress={() => navigation.navigate("PhoneInquiry")}
    />
  );

  return (
    <Frame width="page" header={<BrandHeader title="Admin" width="page" action={takeCall} />}>
      <FilterBar>
        <Chips
          scrolls
          role="tab"
          label="Admin sections"
          options={SECTIONS}
          value={section}
          onChange={(chosen) => navigation.replaceParams({ section: chosen })}
        />
      </FilterBar>
      <View />
    </Frame>
  );
}
