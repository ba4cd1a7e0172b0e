import { latestInquiry } from "@fornovia/domain/deals/deal.js";
import { pick } from "@fornovia/domain/pick.js";
import { sharedTexts } from "@fornovia/domain/plans/facts.js";
import { choicesOfVersion, hasUnsentEdits } from "@fornovia/domain/plans/unsentEdits.js";
import { v5 as uuidFromName } from "uuid";
import { createOutbox } from "../services/outbox.js";
import { Refusal } from "../utils/refusal.js";
import { selectCommands, selectDossier } from "./selectors.js";

const ACTIONS = { message: "messages", accept: "accept", withdraw: "withdraw" };

const withoutTime = (name, value) => (name === "computedAt" ? undefined : value);

const notSaved = (type) =>
  `This device couldn't save your ${type === "send" ? "inquiry" : "reply"}, so it wasn't sent. Free some space and try again.`;

/** What the guest tells the caterer. Each command is saved first, and sent behind the screens. */
export function createSendingStore(services, { saved, plans, following, conversations }) {
  const { guestApi } = services;
  const dossierOf = (planId) => selectDossier(saved.getState(), planId);
  const find = (id) => saved.getState().commands[id];
  const remove = (id) => saved.drop("commands", id);

  function post({ id, planId, planKey, type, body }) {
    if (type !== "send") return guestApi.act(ACTIONS[type], { ...body, requestId: id }, planKey);
    const { contact, plan, estimate, seen } = body;
    const deal = dossierOf(planId)?.deal;
    // A revision always names a version, so it can't bring back a deal that was erased.
    const revisionOf = deal ? latestInquiry(deal).id : seen.inquiryId;
    const inquiry = { planKey, revisionOf, seen, contact, plan: { ...plan, estimate } };
    return guestApi.sendInquiry({ ...inquiry, submissionId: id });
  }

  /** A command leaves the outbox only once the deal's view shows what it did. */
  async function deliver(command) {
    try {
      await post(command);
    } catch (error) {
      if (error.status < 500) following.refresh();
      throw error;
    }
    await following
      .fetchViews([{ id: command.planId, planKey: command.planKey }])
      .catch((cause) => {
        throw new Refusal("It arrived, so it stays pending rather than failed.", { cause });
      });
    await remove(command.id);
  }

  const outbox = createOutbox(services, {
    find,
    remove,
    deliver,
    all: () => Object.values(saved.getState().commands),
    ofPlan: (planId) => selectCommands(saved.getState(), planId),
    change: (id, changes) => saved.put("commands", id, { ...find(id), ...changes }),
  });

  async function enqueue(planId, type, body) {
    const { plan, commands } = dossierOf(planId);
    // Both, since a refused command stays last in the outbox while others come and go.
    const follows = [commands.at(-1)?.id, saved.getState().deals[planId]?.timeline.at(-1)?.id];
    const command = {
      // Made from its content, so that two tabs which send at the same moment send it once.
      id: uuidFromName(
        JSON.stringify([plan.planKey, follows, type, body], withoutTime),
        uuidFromName.URL,
      ),
      planId,
      planKey: plan.planKey,
      position: (commands.at(-1)?.position ?? 0) + 1,
      type,
      state: "pending",
      createdAt: new Date().toISOString(),
      body,
    };
    try {
      await saved.putOnceWritten("commands", command.id, command);
    } catch (cause) {
      throw new Refusal(notSaved(type), { cause });
    }
  }

  /**
   * Resolves to false when the caterer has this very version, or is about to. One that settles
   * `only` some facts leaves the draft's other edits unsent.
   */
  async function submit(planId, { contact, plan: snapshot, estimate }, { only } = {}) {
    plans.takeBackFailed(planId);
    const { plan, deal, send } = dossierOf(planId);
    const choices = choicesOfVersion({ plan: snapshot, contact });
    const asksAgain = !send && (deal?.closedReason || deal?.setback);
    if (plan.base && !asksAgain && !hasUnsentEdits({ ...choices, base: plan.base })) return false;

    const seen = {
      inquiryId: send ? send.body.seen.inquiryId : deal && latestInquiry(deal).id,
      dietaryNeeds: plan.base ? sharedTexts(plan.base, "dietary") : [],
    };
    await enqueue(planId, "send", { contact, plan: snapshot, estimate, seen });
    plans.update(planId, only ? pick(choices, only) : choices);
    following.dismissSetback(planId);
    outbox.resume();
    return true;
  }

  function takeOut(command) {
    const { id, planId, type, body } = command;
    if (!find(id)) return undefined;
    if (body.text) conversations.addToTyped(planId, body.text);
    return type === "send" ? plans.takeBack(command) : remove(id);
  }

  const reply = (type) => async (planId, body) => {
    const { deal, commands } = dossierOf(planId);
    await enqueue(planId, type, { ...body, inquiryId: deal.inquiries[0].id });
    // A new yes or withdrawal makes the refusal of an earlier one old news.
    for (const earlier of commands) {
      if (type !== "message" && earlier.type === type && earlier.failure) takeOut(earlier);
    }
    outbox.resume();
  };

  return {
    ...outbox,
    submit,
    submitCount: (planId, version) => submit(planId, version, { only: ["adults", "children"] }),
    message: reply("message"),
    accept: reply("accept"),
    withdraw: reply("withdraw"),

    /** Takes a command out of the outbox. Its changes stay as unsent edits, and its words as typed. */
    async drop(command) {
      await takeOut(command);
      outbox.flush();
    },
  };
}
