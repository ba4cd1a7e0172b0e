import { planDetails } from "@fornovia/domain/plans/plan.js";
import { useState } from "react";
import { useServices } from "../../../context/AppContext.js";

function createSender(adminApi, submissionId) {
  const tries = [];
  return {
    send({ plan, estimate, seen, force, ...decided }) {
      // Only what the caterer entered makes a new attempt. The rest changes once a try has arrived.
      const entered = JSON.stringify([planDetails(plan), decided]);
      if (tries.at(-1) !== entered) tries.push(entered);
      return adminApi.takeInquiry({
        ...decided,
        plan: { ...plan, estimate: { totalCents: estimate.totalCents } },
        revisionOf: seen?.inquiryId,
        seen,
        force,
        submissionId,
        attempt: tries.length - 1,
      });
    },
    hasSent: (inquiry) => inquiry.submissionId.startsWith(submissionId),
  };
}

/** Sends one call, however often it is tried. An edit after a lost reply corrects what had arrived. */
export function useCallSender() {
  const { adminApi, device } = useServices();
  return useState(() => createSender(adminApi, device.newId()))[0];
}
