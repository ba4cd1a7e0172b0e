import { oldNewsOf } from "@fornovia/domain/deals/conversation.js";

const idsOf = (entries) => entries.map(({ id }) => id);

/** What only this device knows of a plan's messages: which were read, and the one being typed. */
export function createConversationsStore(saved) {
  const find = (planId) => saved.getState().conversations[planId] ?? {};
  const change = (planId, changes) =>
    saved.getState().plans[planId] &&
    saved.put("conversations", planId, { ...find(planId), ...changes });

  return {
    /** Gives a plan its first read marks, unless it has some. */
    begin: (planId, view, earlierView) =>
      find(planId).readIds || change(planId, { readIds: idsOf(oldNewsOf(view, earlierView)) }),

    markRead: (planId, entries) =>
      entries.length > 0 &&
      change(planId, { readIds: [...new Set([...find(planId).readIds, ...idsOf(entries)])] }),

    type: (planId, typed) => change(planId, { typed }),

    /** Puts these words in the message box, after whatever is there. */
    addToTyped(planId, words) {
      const { typed = "" } = find(planId);
      if (!typed.includes(words)) change(planId, { typed: `${typed}\n\n${words}`.trim() });
    },
  };
}
