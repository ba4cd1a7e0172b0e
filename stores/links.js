import { LINK_KEY_LENGTH, keyInDealLink } from "@fornovia/domain/deals/links.js";
import { planKeySchema } from "@fornovia/domain/deals/requests.js";
import { newPlan } from "@fornovia/domain/plans/plan.js";
import { blankChoices } from "@fornovia/domain/plans/unsentEdits.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { Refusal } from "../utils/refusal.js";
import { selectCommands, selectDossier } from "./selectors.js";

const OPENING = "fornovia.link";

const deadLink = (key) =>
  key.length < LINK_KEY_LENGTH
    ? new Refusal("This link isn't complete.", { code: "link_cut" })
    : new Refusal("This link has ended, or was mistyped.", { code: "link_ended" });

/** Links to a deal: opening, making and ending them. `key` is that of a link which is being opened. */
export function createLinksStore(services, { saved, following }) {
  const { accountApi, crashReports, guestApi, openedLinks, tabStorage } = services;
  const store = createStore(() => ({ key: null }));
  const dossierOf = (planId) => selectDossier(saved.getState(), planId);

  // Once the key has left the address bar, this is all that a reload has.
  function hold(key) {
    store.setState({ key });
    const stored = key ? tabStorage?.write(OPENING, key) : tabStorage?.remove(OPENING);
    stored?.catch(crashReports.report);
  }

  /** A plan may not know its deal's id yet, but it knows the inquiries that it sent. */
  function planFor({ id: dealId, inquiries }) {
    const state = saved.getState();
    const ids = new Set(inquiries.flatMap(({ id, submissionId }) => [id, submissionId ?? id]));
    return Object.values(state.plans).find(
      ({ id }) =>
        id === dealId ||
        [...(state.deals[id]?.inquiries ?? []), ...selectCommands(state, id)].some((sent) =>
          ids.has(sent.id),
        ),
    );
  }

  function changeKey({ plan, commands }, planKey) {
    saved.put("plans", plan.id, { ...plan, planKey });
    for (const command of commands) saved.put("commands", command.id, { ...command, planKey });
  }

  /** Resolves to the id of this device's one plan for the key's deal. Opening it again is safe. */
  async function open(key) {
    const [view] = v.is(planKeySchema, key) ? await guestApi.deals([key]) : [];
    if (!view) throw deadLink(key);

    // The key that the device already has may have ended since it last asked.
    await following.refresh(view.id);
    const known = planFor(view);
    const id = known?.id ?? view.id;
    if (!known) {
      // It takes its deal's id, so that two tabs which open it make the same plan.
      const identity = { id, planKey: key, now: new Date().toISOString() };
      const origin = { base: blankChoices(), isLinked: true, isVisit: Boolean(tabStorage) };
      saved.put("plans", id, newPlan(identity, origin));
    }
    const dossier = dossierOf(id);
    if (dossier.hasEnded || (dossier.isReadOnly && view.canAct)) {
      changeKey(dossier, key);
      following.takeIn({ id, planKey: key }, view);
    }
    return id;
  }

  const asHolderOf = (planId) => {
    const { plan, deal } = dossierOf(planId);
    return { inquiryId: deal.inquiries[0].id, planKey: plan.planKey };
  };

  return {
    ...store,
    open,
    openEvent: async (eventId) => open(keyInDealLink((await accountApi.eventLink(eventId)).url)),
    forgetKey: () => hold(null),
    make: async (planId, canAct) => (await guestApi.makeLink(asHolderOf(planId), canAct)).url,
    endOthers: (planId) => guestApi.endLinks(asHolderOf(planId)),
    load: () =>
      tabStorage
        ?.read(OPENING)
        .then((key) => store.setState({ key }))
        .catch(crashReports.report),
    /** Returns its stop. */
    listen: () => openedLinks.take(keyInDealLink, hold),
  };
}
