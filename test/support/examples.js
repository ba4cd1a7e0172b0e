import { randomUUID } from "node:crypto";
import { addDays, splitDay, weekdayOf } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";

/** Far enough ahead that no sample booking is near it. */
export const YEAR = splitDay(easternDay(Date.now())).year + 2;
export const DAY = `${YEAR}-06-12`;
export const SATURDAY = addDays(DAY, 6 - weekdayOf(DAY));

export const CONTACT = {
  name: "Maria Rossi",
  email: "maria@example.test",
  phone: "(404) 555-0188",
};

/** Five hours' drive from the sample base. */
export const SAVANNAH = { street: "2 River Street", city: "Savannah", state: "GA", zip: "31401" };

/** In Atlanta, with the sample prices: $1,680 of food and $400 of staff, and 8.9% tax. */
export const DETAILS_TOTAL_CENTS = 226_512;

export const someDetails = (changes) => ({
  title: "Maria's wedding",
  eventType: "wedding",
  date: DAY,
  startTime: "17:00",
  endTime: "21:00",
  venueName: "Quince Hall",
  address: { street: "7 Quince Street", city: "Atlanta", state: "GA", zip: "30308" },
  indoor: false,
  adults: 60,
  children: 0,
  packageId: "festa",
  dishIds: ["margherita", "caesar"],
  setup: "gas",
  addOns: [],
  serviceOptions: { staffHours: 10, disposables: false },
  paymentPref: "card",
  notes: "",
  sharedPreferences: [],
  ...changes,
});

export const someInquiry = (planChanges, changes) => ({
  submissionId: randomUUID(),
  planKey: randomUUID(),
  revisionOf: null,
  contact: CONTACT,
  plan: someDetails(planChanges),
  ...changes,
});

let clients = 0;

/** The header of a proxy in front of a client that the server's rate limits haven't met. */
export function fromNewClient() {
  clients += 1;
  return {
    "X-Forwarded-For": `127.${100 + (clients >> 16)}.${(clients >> 8) & 255}.${clients & 255}`,
  };
}

export const needing = (...texts) => ({
  sharedPreferences: texts.map((text) => ({ kind: "dietary", text })),
});

/** Sends an inquiry, and gives its reply with what else the holder of its key can do. */
export async function sendInquiry({ api }, planChanges, changes) {
  const request = someInquiry(planChanges, changes);
  const { planKey } = request;
  const key = { "X-Plan-Key": planKey };
  const reply = await api.post("/inquiries", request, fromNewClient());
  return {
    ...reply,
    request,
    path: `/admin/inquiries/${reply.id}`,
    revise: (revised, more) =>
      sendInquiry(
        { api },
        { ...planChanges, ...revised },
        { planKey, revisionOf: reply.id, ...more },
      ),
    key,
    deal: async () => (await api.get(`/inquiries/${reply.id}`, key)).deal,
    act: (action, body) =>
      api.post(`/inquiries/${reply.id}/${action}`, { requestId: randomUUID(), ...body }, key),
    history: async () =>
      (await api.post("/inquiries/follow", { planKeys: [planKey] })).histories[0],
  };
}

/** The caterer takes a revision of `inquiry` by phone. */
export async function changeByPhone(admin, inquiry, planChanges, changes) {
  const request = someInquiry(planChanges, { revisionOf: inquiry.id, ...changes });
  const reply = await admin.post("/admin/inquiries", request);
  return { ...reply, path: `/admin/inquiries/${reply.id}` };
}
