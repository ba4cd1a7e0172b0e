import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";
import { useServices, useStores } from "../context/AppContext.js";
import { selectFollowedPlans } from "../stores/selectors.js";
import { useSaved } from "./useSaved.js";
import { useSession } from "./useSession.js";

const selectFollowedKeys = (state) => selectFollowedPlans(state).map(({ planKey }) => planKey);

/** Holds a live connection while there is a sent plan or an inbox to keep fresh. */
export function useLiveUpdates() {
  const { connectLive, queryClient } = useServices();
  const { following, resume, session } = useStores();
  const { user, isCaterer } = useSession();
  const token = isCaterer ? user.token : undefined;
  const planKeys = useSaved(useShallow(selectFollowedKeys));

  useEffect(() => {
    if (!token && planKeys.length === 0) return;
    return connectLive({
      token,
      planKeys,
      onPlanChanged: following.refresh,
      onAdminChanged: () => queryClient.invalidateQueries(),
      onRoleChanged: session.refreshRole,
      onReconnect: resume,
    });
  }, [connectLive, following, planKeys, queryClient, resume, session, token]);
}
