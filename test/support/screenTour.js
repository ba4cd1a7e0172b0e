// Every screen of the app, for the accessibility walk, the benchmarks and the screenshots.
import { blankChoices } from "@fornovia/domain/plans/unsentEdits.js";
import { addDays, splitDay } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { LOGINS } from "../../dev/logins.js";
import { sampleKeyOf } from "../../dev/sample/guests.js";
import { deviceDump, somePlan } from "./deviceDump.js";
import { CONTACT, DAY, sendInquiry } from "./examples.js";
import { seen } from "./seen.js";

const STEP_TEXTS = [
  "Available",
  "Sales tax: 8.9%",
  "Half price",
  "Diavola",
  "venue approval",
  "We suggest",
  "What will be sent",
];

// Each screen's name, its address, and words that show once it has loaded.
export const TOUR = {
  guest: [
    ["home", "/", "From our kitchen"],
    ["menu", "/menu", "Margherita"],
    ["plans", "/plans", "Draft"],
    ["partners", "/partners", "Amber Hour Studio"],
    ["partner", "/partners/tre-colline-vineyard", "Use this venue"],
    ["more", "/more", "Call us"],
    ...STEP_TEXTS.map((text, step) => [`builder-${step + 1}`, `/plans/step-${step}/edit`, text]),
    ["estimate", "/plans/step-6/estimate", "Estimated total"],
    ["plan", "/plans/sent", "We have your inquiry"],
    ["plan-proposed", "/plans/abernathy", "Your proposal is ready"],
    ["your-proposal", "/plans/abernathy/proposals/2", "Changed since proposal 1"],
    ["proposal-pdf", "/plans/abernathy/proposals/2/pdf", "Page 1. Fornovia"],
    ["messages", "/plans/abernathy/messages", "gravel pad"],
    ["plan-by-link", `/open#${sampleKeyOf("nguyen")}`, "Your event is booked"],
    ["dead-link", "/open#cut-off", "This link isn't complete"],
    ["celebrations", "/celebrations", "Plan this celebration"],
    ["calendar-import", "/celebrations/import", "Choose a calendar file"],
    ["privacy", "/privacy", "Saved on this device"],
    ["about", "/about", "What if it rains?"],
    ["sign-in", "/account", "Send me a code"],
  ],
  customer: [["account", "/account", "Add to my calendar"]],
  caterer: [
    ["today", "/admin", "Mail to tamsin"],
    ["inbox", "/admin?section=inbox", "Priya Desai"],
    ["inbox-split", "/admin?inquiry=desai-revision", "Priya Desai"],
    ["inquiry", "/admin/inquiries/bell", "Clashes with your calendar"],
    ["held-inquiry", "/admin/inquiries/lindqvist-again", "Held until"],
    ["booking", "/admin/inquiries/nguyen", "Prep sheet"],
    ["proposal", "/admin/inquiries/abernathy-revision/proposal", "Early booking discount"],
    ["prep-sheet", "/admin/inquiries/nguyen/prep-sheet", "Pizzas"],
    ["phone-inquiry", "/admin/phone?revises=nguyen", "Available"],
    ["book-again", "/admin/phone?repeats=okafor", "Who is calling"],
    ["booking-by-phone", "/admin/inquiries/marchetti", "Add an email"],
    ["kitchen-sheet", `/admin/kitchen-sheet?from=2020-01-01&to=${DAY}`, "Other dishes"],
    ["colleagues", "/admin/colleagues", "Signed in"],
    ["capacity", "/admin/settings/kitchen", "Pizza trucks"],
    ["calendar", "/admin?section=calendar", "Reserve a time"],
    ["window", "/admin/windows/window-4", "Start date"],
    ["feed", "/admin/feed", "Copy address"],
    ["window-import", "/admin/calendar-import", "Where to get the file"],
    ["manage", "/admin?section=manage", "What guests see"],
    ["look", "/admin/settings/look", "Hero photo"],
    ["question", "/admin/questions/question-2", "Delete question"],
    ["link", "/admin/link", "Copy link"],
    ["dishes", "/admin/menu", "Margherita"],
    ["dish", "/admin/menu/diavola", "Dietary tags"],
    ["dish-order", "/admin/menu?view=order", "1. Margherita"],
    ["package", "/admin/packages/piazza", "Price per guest"],
    ["add-on", "/admin/add-ons/wings", "$85 each"],
    ["rules", "/admin/price-rules", "with Gran Festa"],
    ["rule", "/admin/price-rules/midweek", "Tavolata"],
    ["partner-form", "/admin/partners/backlot-nine", "Listed under city"],
    ["checklist", "/admin/checklist-items", "Deposit in"],
    ["checklist-item", "/admin/checklist-items/deposit", "After booking"],
    ["events", "/admin/events", "@example.test"],
    ["event-form", "/admin/events/new?inquiry=holloway", "Customer's email"],
    ["document-form", "/admin/documents/new?inquiry=nguyen", "Choose a PDF"],
    ["tax", "/admin/settings/tax", "200 ZIP codes"],
    ["base", "/admin/settings/base", "Street address"],
    ["tax-rates", "/admin/tax-rates", "Alpharetta"],
    ["tax-import", "/admin/tax-table", "Choose a file"],
    ["erase", "/admin/erase", "Find their records"],
  ],
};

/** The device of a guest who has sent two plans, has a draft on each step, and keeps some dates. */
async function guestStorage(server) {
  const sent = somePlan("sent");
  const { deal, history } = await sendInquiry(server, {}, { planKey: sent.planKey });
  const view = { ...(await deal()), inquiries: await history() };
  const base = blankChoices();
  const proposed = {
    ...somePlan("abernathy", { ...base, base }),
    planKey: sampleKeyOf("abernathy"),
  };
  const { deals, histories } = await server.api.post("/inquiries/follow", {
    planKeys: [proposed.planKey],
  });
  const { month, day } = splitDay(addDays(easternDay(Date.now()), 40));
  return deviceDump({
    plans: [
      ...STEP_TEXTS.map((_text, step) =>
        somePlan(`step-${step}`, {
          step,
          title: "",
          children: 8,
          eventType: step % 2 ? "rehearsal" : "wedding",
          sharedPrefIds: ["burrata"],
        }),
      ),
      somePlan("sent"),
      proposed,
    ],
    deals: { sent: view, abernathy: { ...deals[0], inquiries: histories[0] } },
    conversations: { abernathy: { readIds: [] } },
    contacts: [CONTACT],
    preferences: [
      { id: "burrata", kind: "food", text: "Burrata" },
      { id: "nuts", kind: "dietary", text: "Nut allergy" },
    ],
    dates: [
      {
        id: "nonna",
        label: "Nonna's birthday",
        month,
        day,
        year: null,
        annual: true,
        reminderDaysBefore: 14,
      },
    ],
  });
}

/** The screens that a role sees on a server with the sample data, and the storage to see them with. */
export async function prepareTour(server, role) {
  const screens = [...TOUR[role]];
  let storage;
  if (role === "guest") {
    storage = await guestStorage(server);
  } else {
    const account = await server.signIn(LOGINS[role]);
    storage = { "fornovia.session": JSON.stringify(account.user) };
    for (const { id } of await account.get("/me/documents")) {
      screens.push(["document", `/documents/${id}`, "Page 1. Fornovia"]);
    }
  }
  return { screens, storage };
}

export const asStorageState = (server, storage) => ({
  cookies: [],
  origins: [
    {
      origin: server.url,
      localStorage: Object.entries(storage).map(([name, value]) => ({ name, value })),
    },
  ],
});

/** Resolves once one of the tour's screens shows with all of its data. */
export async function openScreen(page, address, text, waitUntil = "networkidle") {
  await page.goto(address, { waitUntil });
  await seen(page, text).waitFor();
  await seen(page, /^Loading$/).waitFor({ state: "hidden" });
}

/** Runs in the page: makes text half as large again, as a phone's large-text setting does. */
export function enlargeText() {
  for (const { style } of [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])) {
    for (const size of ["fontSize", "lineHeight"]) {
      if (style?.[size].endsWith("px")) style[size] = `${parseFloat(style[size]) * 1.5}px`;
    }
  }
}
