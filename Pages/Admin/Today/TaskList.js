import { OLD_DAYS, TASK_KINDS } from "@fornovia/domain/deals/tasks.js";
import { formatCount, formatNumber } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { AfterPaint } from "../../../Components/AfterPaint.js";
import { Column } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { TaskRow } from "./TaskRow.js";

const ROWS_IN_VIEW = 5;

function DealSheet({ id, Sheet, ...props }) {
  const { data } = useRemote(useServices().adminApi.inquiryQuery(id));
  return data && <Sheet inquiry={data} {...props} />;
}

/** The deals that need the caterer. Those that are only counted open in the inbox. */
export function TaskList({ items, more: { old, ...more }, today, onShowInInbox }) {
  const { adminApi, queryClient } = useServices();
  const navigation = useNavigation();
  const { sheet, open } = useSheet();

  async function act({ id }, { Sheet, itemId, screen = "Inquiry" } = {}) {
    if (!Sheet) return navigation.navigate(screen, { id });
    await queryClient.fetchQuery(adminApi.inquiryQuery(id));
    open(DealSheet, { id, Sheet, itemId });
  }

  const rowFor = (line) => <TaskRow key={line.dealId} line={line} today={today} onAct={act} />;

  return (
    <>
      {items.length > 0 && (
        <Column gap="sm" role="list" aria-label="What needs you">
          {items.slice(0, ROWS_IN_VIEW).map(rowFor)}
          <AfterPaint>{items.slice(ROWS_IN_VIEW).map(rowFor)}</AfterPaint>
        </Column>
      )}
      {Object.entries(more).map(([task, count]) => (
        <ListRow
          key={task}
          title={`${TASK_KINDS[task]}: ${formatNumber(count)} more`}
          onPress={() => onShowInInbox({ task })}
        />
      ))}
      {old > 0 && (
        <ListRow
          title={formatCount(old, "old lead")}
          detail={`Past their date, or with no news for ${OLD_DAYS} days. Close them or leave them.`}
          onPress={() => onShowInInbox({ task: "old" })}
        />
      )}
      {sheet}
    </>
  );
}
