import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { seenOf } from "@fornovia/domain/deals/calls.js";
import { CONTACT, DAY, fromNewClient, needing, someInquiry } from "../support/examples.js";

const CHECKLIST = ["contract", "deposit"];

/** Whatever a guest or the caterer may do next. Each move tells both the model and the server. */
export function dealMoves({ api, admin, model, random, emails, dates, todaysPrices, bystander }) {
  const whole = (least, most) => Math.floor(random(least, most + 1));
  const someVersion = () => (random() < 0.75 ? model.latest : random.pick(model.versions));
  const pathOf = ({ id } = someVersion()) => `/admin/inquiries/${id}`;

  async function expecting(refusal, client, ...request) {
    const { body } = await client.call(...request);
    assert.equal(body.error?.code, refusal, body.error?.message);
    return body;
  }
  const asCaterer = (refusal, ...request) => expecting(refusal, admin, ...request);
  const someKey = () => (random() < 0.5 ? model.keys[0] : random.pick(model.keys));
  const asGuest = (act, action, body, { key = someKey(), method = "POST" } = {}) =>
    expecting(
      model.withKey(key, act),
      api,
      method,
      `/inquiries/${someVersion().id}/${action}`,
      { requestId: randomUUID(), ...body },
      { "X-Plan-Key": key.secret },
    );

  const nextVersion = () => ({
    adults: whole(40, 200),
    children: whole(1, 9),
    date: random() < 0.8 && model.latest ? model.latest.date : random.pick(dates),
    email: random() < 0.8 ? model.email : random.pick(emails),
    need: random() < 0.3 && `Allergy ${model.versions.length}`,
  });

  async function send(key) {
    const version = nextVersion();
    const { email, need, ...plan } = version;
    const request = someInquiry(
      { ...plan, ...(need && needing(need)) },
      { planKey: key?.secret, revisionOf: model.latest?.id, contact: { ...CONTACT, email } },
    );
    const refusal = model.revise(version, { todaysPrices, key });
    const reply = key
      ? await expecting(refusal, api, "POST", "/inquiries", request, fromNewClient())
      : await asCaterer(refusal, "POST", "/admin/inquiries", request);
    version.id = reply.id;
  }

  /** As the phone page sends it, with what it showed of the deal. */
  async function takeCall(decided) {
    const version = nextVersion();
    const { email, need, ...plan } = version;
    const seen = seenOf((await admin.get(pathOf())).deal);
    const deletedNeed = random() < 0.3 && seen.dietaryNeeds[0];
    const needs = [...seen.dietaryNeeds, need].filter((text) => text && text !== deletedNeed);
    const request = someInquiry(
      { ...plan, ...needing(...needs) },
      { ...decided, seen, revisionOf: model.latest.id, contact: { ...CONTACT, email } },
    );
    const refusal = model.takeCall(version, { ...decided, deletedNeed, todaysPrices });
    version.id = (await asCaterer(refusal, "POST", "/admin/inquiries", request)).id;
  }

  async function propose() {
    const version = someVersion();
    const terms = {
      packageCents: random.pick([version.terms.packageCents, whole(1500, 5000)]),
      staffCents: random.pick([version.terms.staffCents, whole(2000, 6000)]),
      flatCents: whole(-20_000, 50_000),
      perGuestCents: whole(0, 500),
      percentOff: whole(0, 20),
      travelCents: whole(0, 9000),
    };
    const proposal = { id: randomUUID(), version, terms };
    const { packageCents: unitCents } = terms;
    const [adults, children, staff] = (await admin.get(pathOf(version))).estimate.lines;
    const lines = [
      { ...adults, unitCents },
      { ...children, qty: version.children / 2, unitCents },
      { ...staff, unitCents: terms.staffCents },
      { label: "Cart", qty: 1, unitCents: terms.flatCents },
      { label: "Cannoli", unitCents: terms.perGuestCents, perGuest: true },
      { label: "Friends", rate: -terms.percentOff / 100 },
    ];
    const draft = { proposalId: proposal.id, lines, travelCents: terms.travelCents };
    await asCaterer(model.propose(proposal), "POST", `${pathOf(version)}/proposal`, draft);
  }

  return {
    revise: () => send(someKey()),
    reviseByPhone: () => send(),
    agreeByPhone: () => takeCall({ agreedCents: whole(50_000, 900_000), book: random() < 0.4 }),
    bookByPhone: () => takeCall({ book: true }),
    finalCount: () => takeCall({ isFinalCount: true }),
    noteForCrew(crewNote = randomUUID()) {
      model.crewNote = crewNote;
      return admin.put(`${pathOf()}/crew-note`, { crewNote });
    },
    propose,
    accept(proposal = random() < 0.7 ? model.proposals.at(-1) : random.pick(model.proposals)) {
      return asGuest(() => model.accept(proposal), "accept", { proposalId: proposal.id });
    },
    confirm: (version = someVersion()) =>
      asCaterer(model.confirm(version), "POST", `${pathOf(version)}/confirm`),
    decline: (version = someVersion()) =>
      asCaterer(model.decline(version), "PATCH", pathOf(version), { status: "declined" }),
    cancel: () => asCaterer(model.cancel(), "POST", `${pathOf()}/cancel`),
    withdraw: () => asGuest(() => model.withdraw(), "withdraw"),
    async share(link = { canAct: random() < 0.6 }) {
      const { url } = await asGuest(() => model.share(link), "links", link);
      link.secret = url?.split("#")[1];
    },
    endLinks: (key = someKey()) =>
      asGuest(() => model.endLinksBut(key), "links", {}, { key, method: "DELETE" }),
    close: (reason = random.pick(["lost", "junk"])) =>
      asCaterer(model.closeSilently(reason), "POST", `${pathOf()}/close`, { reason }),
    hold: () => asCaterer(model.hold(), "POST", `${pathOf()}/hold`, { until: `${DAY}T12:00` }),
    releaseHold: () => asCaterer(model.releaseHold(), "DELETE", `${pathOf()}/hold`),
    closeAmongMany: (reason = random.pick(["lost", "junk"])) =>
      asCaterer(model.closeAmongMany(reason), "POST", "/admin/inquiries/close", {
        ids: [bystander.id, model.latest.id],
        reason,
      }),
    undoClose: () =>
      asCaterer(model.undoClose(), "POST", "/admin/inquiries/undo-close", {
        ids: [bystander.id, someVersion().id],
      }),
    tick: (item = random.pick(CHECKLIST)) =>
      asCaterer(model.tick(item), "PUT", `${pathOf()}/checklist/${item}`, {}),
    untick: (item = random.pick(CHECKLIST)) =>
      asCaterer(model.untick(item), "DELETE", `${pathOf()}/checklist/${item}`),
    read: () => asCaterer(model.read(), "POST", `${pathOf()}/read`),
    ask: (text = randomUUID()) =>
      asGuest(() => model.write(text, { byGuest: true }), "messages", { text }),
    answer: (text = randomUUID()) =>
      asCaterer(model.write(text, {}), "POST", `${pathOf()}/messages`, { requestId: text, text }),
    correct: (email = random.pick(emails)) =>
      asCaterer(model.correct(email), "PUT", `${pathOf()}/email`, { email }),
    erase: (email = random.pick(emails)) =>
      asCaterer(model.erase(email), "POST", "/admin/customers/erase", { email }),
    async changePrices() {
      Object.assign(todaysPrices, {
        packageCents: whole(1500, 5000),
        staffCents: whole(2000, 6000),
      });
      await admin.patch("/admin/packages/festa", { pricePerGuestCents: todaysPrices.packageCents });
      await admin.patch("/admin/settings", { staffHourlyCents: todaysPrices.staffCents });
    },
  };
}
