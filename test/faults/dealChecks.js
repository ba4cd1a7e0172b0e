import assert from "node:assert/strict";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import Papa from "papaparse";

/** The caterer's lists and what each key opens, read once for all the deals. */
async function readLists({ api, admin }, planKeys) {
  const [{ deals }, inbox, junk, { months }, csv, windows, events] = await Promise.all([
    api.post("/inquiries/follow", { planKeys }),
    ...["inquiries", "inquiries?stage=junk", "overview", "inquiries.csv", "windows", "events"].map(
      (path) => admin.get(`/admin/${path}`),
    ),
  ]);
  return {
    viewFor: ({ secret }) => deals[planKeys.indexOf(secret)],
    items: [...inbox.items, ...junk.items],
    rows: Papa.parse(String(csv), { header: true, delimiter: "," }).data,
    bookedCents: months.reduce((sum, month) => sum + month.bookedCents, 0),
    windows,
    events,
  };
}

function checkKeys(model, { viewFor }) {
  for (const key of model.keys) {
    const view = viewFor(key);
    if (key.hasEnded || model.isErased) {
      assert.equal(view, null);
      continue;
    }
    const messages = view.timeline.filter(({ kind }) => kind === "message").map(({ text }) => text);
    assert.deepEqual(
      [view.stage, view.price, view.email, view.dietaryNeeds, messages],
      [
        model.stage,
        model.price,
        ...(key.canAct ? [model.email, [...model.needs], model.messages] : [null, [], []]),
      ],
    );
  }
}

function checkPrice({ email, price: { totalCents } }, { items, rows }) {
  assert.deepEqual(
    [
      items.find((item) => item.email === email).totalCents,
      rows.find((row) => row.Email === email).Price,
    ],
    [totalCents, (totalCents / 100).toFixed(2)],
  );
}

function checkBooking(model, { id }, { windows, events }) {
  const date = model.booking?.version.date;
  assert.deepEqual(
    {
      times: windows
        .filter(({ dealId }) => dealId === id)
        .map(({ start, heldUntil }) => easternDay(start) + (heldUntil ? " held" : "")),
      events: events
        .filter(({ dealId }) => dealId === id)
        .map((event) => [event.customerEmail, event.status === "confirmed" && event.date]),
    },
    {
      times: [date, model.heldDate && `${model.heldDate} held`].filter(Boolean),
      events: model.hadBooking ? [[model.email, date ?? false]] : [],
    },
  );
}

async function checkDesk(model, { id, deal, checklist }, admin) {
  assert.deepEqual(
    [deal.price, deal.unreadCount, checklist.filter(({ doneOn }) => doneOn).map((item) => item.id)],
    [model.price, model.unreadCount, model.booking ? [...model.ticks].sort() : []],
  );
  if (!model.booking) return;
  const { dietaryNeeds, crewNote } = await admin.get(`/admin/inquiries/${id}/prep-sheet`);
  assert.deepEqual([dietaryNeeds.length, crewNote], [model.needs.size, model.crewNote]);
}

/** Holds all that the server shows against the model of each history's deal. */
export async function checkDeals(business, histories) {
  const { admin, bystander } = business;
  const models = histories.map(({ model }) => model);
  const planKeys = models.flatMap(({ keys }) => keys.map(({ secret }) => secret));
  const lists = await readLists(business, planKeys);

  async function checkDeal(model) {
    checkKeys(model, lists);
    if (model.isErased) return;
    checkPrice(model, lists);
    const detail = await admin.get(`/admin/inquiries/${model.latest.id}`);
    checkBooking(model, detail.deal, lists);
    await checkDesk(model, detail, admin);
    return detail.deal.id;
  }
  const dealIds = await Promise.all(
    histories.map(({ model, blame }) => checkDeal(model).catch(blame)),
  );

  const isStray = ({ dealId }) => ![...dealIds, bystander.asBooked.deal.id].includes(dealId);
  assert.deepEqual([...lists.windows, ...lists.events].filter(isStray), []);
  assert.equal(
    lists.bookedCents,
    models.reduce((sum, { booking, price }) => sum + (booking ? price.totalCents : 0), 0),
    "The chart adds up the bookings",
  );
  assert.deepEqual(
    await admin.get(bystander.path),
    bystander.asBooked,
    "Nobody else's deal is touched",
  );
}
