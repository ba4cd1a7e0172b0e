import { newPlan, planDetails, venueChoices } from "@fornovia/domain/plans/plan.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { toInstant } from "@fornovia/domain/time/easternTime.js";
import { PARTNERS } from "./partners.js";

const VENUE = PARTNERS.find(({ id }) => id === "foxglove-meadow-farm");

/** A booking that was moved in by phone, with no email and at an agreed price, and notes for the crew. */
export function seedCrewWork({ repo, deals, inquiries }, saturday) {
  const plan = newPlan(
    {},
    {
      ...venueChoices(VENUE),
      title: "Nonna Pia's ninetieth",
      eventType: "private",
      date: addDays(saturday, 1),
      startTime: "12:30",
      endTime: "15:30",
      adults: 28,
      children: 7,
      packageId: "festa",
      dishIds: ["margherita", "salsiccia", "caprese", "arancini", "cannoli"],
      addOns: [{ id: "gelato-cart" }, { id: "gluten-free-pizza", qty: 3 }],
      setup: VENUE.setupsAllowed.at(-1),
      notes: "She would like to stretch the first pizza herself.",
      sharedPreferences: [{ kind: "dietary", text: "Her grandson is celiac" }],
    },
  );
  const call = {
    submissionId: "sample-marchetti",
    contact: { name: "Pia Marchetti", email: "", phone: "(404) 555-0190" },
    plan: planDetails(plan),
    waivesMinimum: true,
    agreedCents: 140_000,
    book: true,
  };
  inquiries.receive(call, { id: "marchetti", now: toInstant(`${addDays(saturday, -35)}T11:20`) });

  const notes = {
    marchetti: "Bring the low table and a spare apron.",
    nguyen: "Gate code 4471. Park behind the barrel room, and ask for the cellar master.",
  };
  for (const [id, crewNote] of Object.entries(notes)) {
    deals.apply(repo.deals.findInquiry(id).dealId, { type: "saveCrewNote", crewNote });
  }
  repo.settings.update({ truckSetups: 1 });
}
