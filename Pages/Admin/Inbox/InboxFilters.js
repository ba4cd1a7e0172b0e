import { INBOX_SORTS, INBOX_STAGES } from "@fornovia/domain/deals/inbox.js";
import { TASK_KINDS } from "@fornovia/domain/deals/tasks.js";
import { formatNumber } from "@fornovia/domain/format.js";
import { IconButton } from "../../../Components/Button.js";
import { Chips } from "../../../Components/Chips.js";
import { ChoiceCard } from "../../../Components/ChoiceCard.js";
import { Column } from "../../../Components/Layout.js";
import { Sheet } from "../../../Components/Sheet.js";
import { useSheet } from "../../../hooks/useSheet.js";

const counted = (label, count) => (count ? `${label} · ${formatNumber(count)}` : label);

/** One chip for each stage, and one for the kind of task that Today sent the caterer here with. */
export function StageChips({ filter: { stage, task }, page, onChange }) {
  const { counts = {}, stageCounts = {} } = page ?? {};
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const stages = Object.entries(INBOX_STAGES).map(([name, label]) => [
    name,
    counted(label, stageCounts[name]),
  ]);
  return (
    <Chips
      scrolls
      label="Stage"
      options={{
        ...(task && { task: TASK_KINDS[task] }),
        "": counted("All", total),
        ...Object.fromEntries(stages),
      }}
      value={task ? "task" : stage}
      onChange={(chosen) => chosen !== "task" && onChange({ stage: chosen, task: "" })}
    />
  );
}

function SortSheet({ value, onChange, onClose }) {
  return (
    <Sheet title="Sort the inbox" onClose={onClose}>
      <Column gap="sm" role="radiogroup" aria-label="Order">
        {Object.entries(INBOX_SORTS).map(([sort, title]) => (
          <ChoiceCard
            key={sort}
            title={title}
            isOn={sort === value}
            onPress={() => {
              onChange({ sort });
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export function SortButton({ value, onChange }) {
  const { sheet, open } = useSheet({ value, onChange });
  return (
    <>
      <IconButton
        label={`Sort: ${INBOX_SORTS[value]}`}
        icon="sort"
        tone={value === "newest" ? "text" : "tomato"}
        onPress={() => open(SortSheet)}
      />
      {sheet}
    </>
  );
}
