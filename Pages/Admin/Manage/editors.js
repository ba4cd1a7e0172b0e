// Everything that the caterer keeps a list of. One list screen and one form screen serve them all.
import {
  documentSchema,
  linkedEventSchema,
  menuItemSchema,
  partnerSchema,
  questionSchema,
  windowSchema,
} from "@fornovia/domain/catalog/records.js";
import {
  COUNTED_FROM,
  checklistItemSchema,
  describeTiming,
} from "@fornovia/domain/deals/checklist.js";
import { formatDay } from "@fornovia/domain/format.js";
import {
  DOCUMENT_KINDS,
  LINKED_EVENT_STATUSES,
  MENU_CATEGORIES,
  PARTNER_KINDS,
  SETUPS,
} from "@fornovia/domain/labels.js";
import { describePartner } from "../../Partners/describePartner.js";
import { ADD_ON_EDITOR } from "../Prices/addOnEditor.js";
import { PACKAGE_EDITOR } from "../Prices/packageEditor.js";
import { RULE_EDITOR } from "../Prices/ruleEditor.js";
import {
  OLD_INQUIRIES_STAY,
  active,
  description,
  dietaryTags,
  name,
  photo,
} from "./commonFields.js";
import { EventField, EventValue, PdfField } from "./editorFields.js";
import { EndField, StartField } from "./windowFields.js";

const title = { name: "title", label: "Title" };
const customerEmail = {
  name: "customerEmail",
  label: "Customer's email",
  kind: "email",
  hint: "They see it when they sign in with this address.",
};

const ownerOf = (record) => record.customerEmail || "No email";

export const nameOf = (record) => record.name ?? record.title ?? record.question;

/**
 * `describe` words a record, given the list that it `mentions`. One of the `fields` may be a fold of
 * others. An editor with `pricing` reads its price back and has Try a price: see PricedFormScreen.
 */
export const EDITORS = {
  menu: {
    title: "Menu",
    detail: "Dishes and their photos",
    icon: "pizza",
    noun: "dish",
    schema: menuItemSchema,
    describe: ({ category }) => MENU_CATEGORIES[category],
    onDelete: OLD_INQUIRIES_STAY,
    isOrdered: true,
    fields: [
      name,
      { name: "category", label: "Category", kind: "choice", options: MENU_CATEGORIES },
      description,
      dietaryTags,
      photo,
      active,
    ],
  },
  packages: PACKAGE_EDITOR,
  "add-ons": ADD_ON_EDITOR,
  "price-rules": RULE_EDITOR,
  partners: {
    title: "Partners",
    detail: "Venues and collaborators",
    icon: "map-marker-outline",
    noun: "partner",
    schema: partnerSchema,
    describe: describePartner,
    onDelete: OLD_INQUIRIES_STAY,
    fields: [
      name,
      { name: "kind", label: "Kind", kind: "choice", options: PARTNER_KINDS },
      { name: "city", label: "Listed under city", autoCapitalize: "words" },
      description,
      { name: "capacity", label: "Capacity (optional)", kind: "integer" },
      { name: "setupsAllowed", label: "Setups allowed", kind: "choices", options: SETUPS },
      {
        name: "indoor",
        label: "Setting",
        kind: "select",
        options: [
          ["", "Either, or not a venue"],
          [true, "Indoors"],
          [false, "Outdoors"],
        ],
      },
      {
        name: "address",
        label: "Address",
        kind: "optionalAddress",
        hint: "Optional. It fills in the plan of a guest who picks this venue.",
      },
      photo,
      active,
    ],
  },
  questions: {
    title: "Questions and answers",
    detail: "What guests often ask",
    icon: "comment-question-outline",
    noun: "question",
    schema: questionSchema,
    describe: ({ answer }) => answer,
    whenEmpty: "Answer once what guests keep asking. It shows under About.",
    isOrdered: true,
    fields: [
      { name: "question", label: "Question" },
      { name: "answer", label: "Answer", kind: "paragraphs" },
      { ...active, hint: undefined },
    ],
  },
  events: {
    title: "Linked events",
    detail: "What customers see in their account",
    icon: "calendar-heart",
    tone: "basil",
    noun: "event",
    schema: linkedEventSchema,
    describe: (event) =>
      `${ownerOf(event)} · ${formatDay(event.date)} · ${LINKED_EVENT_STATUSES[event.status]}`,
    onDelete: "The customer no longer sees it. Its documents stay.",
    onBooking: "To move or cancel it, go to the booking.",
    fields: [
      customerEmail,
      title,
      { name: "date", label: "Date", kind: "day" },
      { name: "venue", label: "Venue" },
      { name: "status", label: "Status", kind: "choice", options: LINKED_EVENT_STATUSES },
    ],
  },
  documents: {
    title: "Documents",
    detail: "Proposals, invoices and contracts",
    icon: "file-document-outline",
    tone: "crust",
    noun: "document",
    schema: documentSchema,
    describe: (document) => `${ownerOf(document)} · ${DOCUMENT_KINDS[document.kind]}`,
    onDelete: "The file is removed, and the customer no longer sees it.",
    upload: { name: "file", label: "PDF file", kind: "custom", Control: PdfField },
    fields: [
      {
        ...customerEmail,
        hint: "They get a mail, and see it when they sign in with this address.",
      },
      title,
      { name: "kind", label: "Kind", kind: "choice", options: DOCUMENT_KINDS },
      {
        name: "linkedEventId",
        label: "Event",
        kind: "select",
        Control: EventField,
        Value: EventValue,
      },
    ],
  },
  "checklist-items": {
    title: "Booking checklist",
    detail: "What each booking needs, and by when",
    icon: "clipboard-check-outline",
    tone: "basil",
    noun: "item",
    schema: checklistItemSchema,
    describe: describeTiming,
    onDelete: "It leaves every booking, except those where it is ticked.",
    fields: [
      { name: "name", label: "Name", hint: "Such as “Deposit in”. Guests never see it." },
      { name: "days", label: "Days", kind: "integer" },
      { name: "countedFrom", label: "Due that long", kind: "choice", options: COUNTED_FROM },
    ],
  },
  windows: {
    noun: "reserved time",
    schema: windowSchema,
    onDelete: "Guests will see the time as available.",
    onBooking: "Editing here changes only the blocked time. To free it, cancel the booking.",
    fields: [
      { name: "start", label: "Start", kind: "dateTime", Control: StartField },
      { name: "end", label: "End", kind: "dateTime", Control: EndField },
      { name: "note", label: "Note", hint: "Guests never see it. Times are Eastern." },
      {
        name: "setup",
        label: "Setup that it takes",
        kind: "select",
        options: [["", "None"], ...Object.entries(SETUPS)],
      },
      {
        name: "closure",
        label: "Closed",
        kind: "toggle",
        hint: "Blocks the time however many events you can run at once.",
      },
    ],
  },
};
