import { usePrefetchInfiniteQuery } from "@tanstack/react-query";
import { Frame } from "../../Components/Screen.js";
import { useServices } from "../../context/AppContext.js";
import { useBackStep } from "../../hooks/useBackStep.js";
import { useKept } from "../../hooks/useKept.js";
import { pagedQuery } from "../../hooks/usePagedSearch.js";
import { AdminHeader } from "./AdminHeader.js";
import { Calendar } from "./Calendar/Calendar.js";
import { Inbox, NO_FILTER } from "./Inbox/Inbox.js";
import { Hub } from "./Manage/Hub.js";
import { Today } from "./Today/Today.js";

const VIEWS = { today: Today, inbox: Inbox, calendar: Calendar, manage: Hub };

function sectionOf({ section, inquiry }) {
  if (Object.hasOwn(VIEWS, section)) return section;
  return inquiry ? "inbox" : "today";
}

export function AdminScreen({ route: { params = {} }, navigation }) {
  const section = sectionOf(params);
  const View = VIEWS[section];
  const { adminApi } = useServices();
  usePrefetchInfiniteQuery(
    pagedQuery((page) => adminApi.inboxQuery({ ...NO_FILTER, ...page }), ""),
  );
  const [filter, setFilter] = useKept("filter", NO_FILTER);
  const show = (chosen) => navigation.replaceParams({ section: chosen });
  useBackStep(Boolean(params.from) && !params.inquiry, () => show(params.from));

  function showInInbox(wanted) {
    setFilter({ ...NO_FILTER, ...wanted });
    navigation.replaceParams({ section: "inbox", from: section });
  }

  return (
    <Frame width="page" header={<AdminHeader section={section} onSection={show} />}>
      <View filter={filter} onFilter={setFilter} onShowInInbox={showInInbox} />
    </Frame>
  );
}
