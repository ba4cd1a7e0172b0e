import { FINAL_COUNT_ITEM } from "@fornovia/domain/deals/calls.js";
import { formatCount } from "@fornovia/domain/format.js";
import { daysBetween } from "@fornovia/domain/time/calendarDay.js";
import { useNavigation } from "@react-navigation/native";
import { FinalCountSheet } from "../Call/FinalCountSheet.js";
import { ConfirmSheet } from "../Inquiry/ConfirmSheet.js";
import { HoldSheet } from "../Inquiry/HoldSheet.js";
import { NudgeSheet } from "../Inquiry/NudgeSheet.js";
import { TickSheet } from "../Inquiry/TickSheet.js";
import { fromToday } from "../dealWords.js";

const NUDGE = { tone: "crust", action: "Nudge", Sheet: NudgeSheet };

function CountFromToday(sheet) {
  const navigation = useNavigation();
  const open = (id) => navigation.navigate("Inquiry", { id });
  return <FinalCountSheet {...sheet} onOpen={open} onSaved={sheet.onClose} />;
}

function inquiryLook({ since, hasWritten }, { status, revisionOf }, today) {
  const when = fromToday(since, today);
  if (status === "new") {
    const words = `${revisionOf ? "Revised their inquiry" : "New inquiry"} ${when}`;
    return { icon: "inbox-outline", tone: "tomato", words, action: "Answer" };
  }
  return {
    icon: "file-document-outline",
    tone: "sky",
    words: `Needs a proposal. ${hasWritten ? "You wrote" : "Last news"} ${when}`,
    action: "Propose",
    screen: "Proposal",
  };
}

const LOOKS = {
  accepted: ({ since }, _line, today) => ({
    icon: "check-circle-outline",
    tone: "basil",
    words: `Accepted your proposal ${fromToday(since, today)}`,
    action: "Confirm",
    Sheet: ConfirmSheet,
  }),
  hold: ({ lastOn }, _line, today) => ({
    icon: "calendar-lock-outline",
    tone: "crust",
    words: `Hold ends ${fromToday(lastOn, today)}`,
    action: "Extend",
    Sheet: HoldSheet,
  }),
  unread: (_task, { unreadCount }) => ({
    icon: "message-text-outline",
    tone: "tomato",
    words: formatCount(unreadCount, "unread message"),
    action: "Read",
  }),
  change: () => ({
    icon: "swap-horizontal",
    tone: "tomato",
    words: "A change to the booking waits",
    action: "Review",
  }),
  inquiry: inquiryLook,
  reply: ({ since }, _line, today) => ({
    icon: "reply",
    tone: "sky",
    words: `Wrote ${fromToday(since, today)}, and has no reply`,
    action: "Reply",
  }),
  expiring: ({ validUntil }, _line, today) => ({
    ...NUDGE,
    icon: "clock-outline",
    words: `Proposal expires ${fromToday(validUntil, today)}`,
  }),
  checklist({ items }, _line, today) {
    const [first, ...others] = items.filter(({ dueOn }, at) => at === 0 || dueOn <= today);
    const more = others.length > 0 ? `, and ${others.length} more` : "";
    return {
      icon: "clipboard-check-outline",
      tone: "sky",
      words: `${first.name}: due ${fromToday(first.dueOn, today)}${more}`,
      ...(first.id === FINAL_COUNT_ITEM
        ? { action: "Take count", Sheet: CountFromToday }
        : { action: "Tick off", Sheet: TickSheet, itemId: first.id }),
    };
  },
  expired: ({ validUntil }, _line, today) => ({
    icon: "clock-outline",
    tone: "crust",
    words: `Proposal expired ${fromToday(validUntil, today)}`,
    action: "Renew",
    screen: "Proposal",
  }),
  quiet: ({ since }, _line, today) => ({
    ...NUDGE,
    icon: "bell-outline",
    words: `Proposal quiet for ${formatCount(daysBetween(since, today), "day")}`,
  }),
};

/** How a task of a deal's `line` reads. Its `action` opens a `Sheet`, a `screen`, or else the deal. */
export const lookOf = (task, line, today) => LOOKS[task.kind](task, line, today);
