// Invented customers and their inquiries, placed around today.
import { newPlan, planDetails, venueChoices } from "@fornovia/domain/plans/plan.js";
import { addDays, weekdayOf } from "@fornovia/domain/time/calendarDay.js";
import { easternDay, toInstant } from "@fornovia/domain/time/easternTime.js";
import { LOGINS } from "../logins.js";
import { seedChecklists } from "./checklists.js";
import { seedConversations } from "./conversations.js";
import { seedCrewWork } from "./crewWork.js";
import { seedExtras } from "./extras.js";
import { sampleKeyOf } from "./guests.js";
import { PARTNERS } from "./partners.js";

const DISHES = {
  classico: ["margherita", "diavola", "ortolana", "caesar"],
  festa: ["margherita", "funghi", "salsiccia", "caprese", "arancini", "tiramisu"],
  tavolata: [
    "margherita",
    "prosciutto-rucola",
    "panzanella",
    "polpette",
    "lasagna",
    "salumi-board",
    "cannoli",
  ],
  "gran-festa": [
    "margherita",
    "georgia-peach",
    "funghi",
    "caprese",
    "bruschetta",
    "cannelloni",
    "antipasto-board",
    "panna-cotta",
    "sorbetto",
    "affogato",
  ],
};

// Id, name, event, venue, adults, package, weeks ahead, days since asking, and the first answer.
// prettier-ignore
const INQUIRIES = [
  ["okafor", "Adaeze Okafor", "wedding", "oconee-bend-pavilion", 140, "tavolata", -12, 140, "confirmed"],
  ["lindqvist", "Per Lindqvist", "corporate", "magnolia-kiln-house", 180, "festa", -4, 104, "confirmed"],
  ["pruitt", "Dale Pruitt", "corporate", "juniper-roof-garden", 70, "classico", -2, 80, "reviewing"],
  ["reyes", "Camila Reyes", "private", "the-glass-fig", 45, "festa", 0, 75, "confirmed"],
  ["nguyen", "Zoë Nguyễn", "wedding", "tre-colline-vineyard", 120, "gran-festa", 14, 66, "new"],
  ["varga", "Ilona Varga", "rehearsal", "larkspur-carriage-hall", 55, "festa", 12, 58, "confirmed"],
  ["fairbanks", "Owen Fairbanks", "wedding", "oconee-bend-pavilion", 90, "tavolata", 20, 50, "confirmed"],
  ["haddad", "Samir Haddad", "private", "the-millrace-terrace", 65, "festa", 16, 45, "proposal_sent"],
  ["whitlock", "Grant Whitlock", "private", "heron-moss-courtyard", 60, "classico", 14, 40, "declined"],
  ["park", "Min-jun Park", "film", "backlot-nine", 260, "festa", 6, 33, "confirmed"],
  ["castellano", "Renata Castellano", "private", "heron-moss-courtyard", 70, "festa", 19, 23, "new"],
  ["lindqvist-again", "Per Lindqvist", "private", "the-glass-fig", 48, "festa", 3, 16, "new"],
  ["sato", "Emi Sato", "private", "the-glass-fig", 45, "classico", 8, 15, "new"],
  ["abernathy", "June Abernathy", "wedding", "foxglove-meadow-farm", 160, "gran-festa", 22, 12, "new"],
  ["delacroix", "Noémie Delacroix", "wedding", "tre-colline-vineyard", 135, "gran-festa", 26, 9, "new"],
  ["mbeki", "Thandiwe Mbeki", "corporate", "magnolia-kiln-house", 150, "festa", 11, 8, "new"],
  ["spam", "Best SEO Offers", "other", "backlot-nine", 40, "classico", 5, 7, "new"],
  ["desai", "Priya Desai", "rehearsal", "larkspur-carriage-hall", 60, "tavolata", 17, 6, "reviewing"],
  ["holloway", "Marcus Holloway", "corporate", "juniper-roof-garden", 85, "festa", 9, 4, "reviewing"],
  ["bell", "Tamsin Bell", "private", "the-millrace-terrace", 50, "classico", 2, 2, "new"],
];

const EXTRAS = {
  nguyen: {
    email: LOGINS.customer,
    title: "Zoë and Luca's wedding",
    children: 14,
    notes:
      "The ceremony ends at five. Could the first pizzas come out as guests walk up from the vines?",
    sharedPreferences: [
      { kind: "dietary", text: "Two guests have a severe nut allergy" },
      { kind: "dietary", text: "Six vegan guests" },
      { kind: "food", text: "Burrata" },
    ],
  },
  "lindqvist-again": { email: "lindqvist@example.test", title: "Per's sixtieth" },
  bell: { email: "tamsin@exmaple.invalid" },
};

// Note, weeks ahead, start, days it runs on for, end, and whether it is a closure.
const WINDOWS = [
  ["Farmers' market", 1, "08:00", 0, "13:00", false],
  ["Brewery pop-up", 2, "17:00", 0, "21:00", false],
  ["Oven relining", 4, "00:00", 4, "00:00", true],
];

const instantOf = (daysAgo) => new Date(Date.now() - daysAgo * 86_400_000).toISOString();

export async function seedActivity(services) {
  const { repo, calendar, deals, inquiries } = services;
  seedExtras(services);
  const today = easternDay(Date.now());
  const saturdayIn = (weeks) => addDays(today, 6 - weekdayOf(today) + 7 * weeks);

  function receive(id, request, planKey, daysAgo) {
    const now = instantOf(daysAgo);
    return inquiries.receive({ ...request, submissionId: `sample-${id}` }, { id, planKey, now })
      .inquiry;
  }
  const apply = ({ id, dealId }, command, daysAgo = 0) =>
    deals.apply(dealId, { inquiryId: id, ...command }, instantOf(daysAgo));

  function revise(id, changes, daysAgo, planKey = sampleKeyOf(id)) {
    const { contact, plan } = repo.deals.findInquiry(id);
    return receive(
      `${id}-revision`,
      { revisionOf: id, contact, plan: { ...plan, ...changes } },
      planKey,
      daysAgo,
    );
  }

  for (const [
    at,
    [id, name, eventType, venueId, adults, packageId, weeks, daysAgo, status],
  ] of INQUIRIES.entries()) {
    const venue = PARTNERS.find((partner) => partner.id === venueId);
    const { email = `${id}@example.test`, sharedPreferences, ...extras } = EXTRAS[id] ?? {};
    const choices = {
      eventType,
      adults,
      packageId,
      date: saturdayIn(weeks),
      dishIds: DISHES[packageId],
      setup: venue.setupsAllowed.at(-1),
    };
    const plan = {
      ...planDetails(newPlan({}, { ...choices, ...venueChoices(venue), ...extras })),
      sharedPreferences,
    };
    const inquiry = receive(
      id,
      { contact: { name, email, phone: `(404) 555-01${10 + at}` }, plan },
      sampleKeyOf(id),
      daysAgo,
    );

    if (status !== "new") apply(inquiry, { type: "setStatus", status, message: "" }, daysAgo - 1);
  }

  await seedConversations(services, revise);
  seedCrewWork(services, saturdayIn(0));
  seedChecklists(services, today);
  apply(revise("reyes", { adults: 52 }, 3, null), {
    type: "confirm",
    message: "Final head count noted.",
  });
  revise("desai", { adults: 90 }, 1);
  revise("fairbanks", { adults: 96, children: 6 }, 0);
  apply(repo.deals.findInquiry("holloway"), {
    type: "saveNotes",
    notes: "Wants a tasting first. Call on Tuesday.",
  });

  for (const [note, weeks, startTime, days, endTime, closure] of WINDOWS) {
    const date = saturdayIn(weeks);
    repo.windows.save({
      id: `window-${weeks}`,
      note,
      closure,
      start: toInstant(`${date}T${startTime}`),
      end: toInstant(`${addDays(date, days)}T${endTime}`),
    });
  }
  repo.events.save({
    id: "tasting",
    customerEmail: "abernathy@example.test",
    title: "Tasting for two",
    date: addDays(saturdayIn(3), -3),
    venue: "Our kitchen",
    status: "confirmed",
  });
  calendar.replaceFeed();
}
