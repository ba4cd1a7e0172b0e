import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";
import { useServices, useStores } from "../context/AppContext.js";
import { connectLive } from "../services/live.js";
import { selectFollowedPlans } from "../stores/selectors.js";
import { useSaved } from "./useSaved.js";
import { useSession } from "./useSession.js";

const selectFollowedKeys = (state) => selectFollowedPlans(state).map(({ planKey }) => planKey);

/** Holds a live connection while there is a sent plan or an inbox to keep fresh. */
export function useLiveUpdates() {
  const { queryClient, resolveUrl } = useServices();
  const { following, resume, session } = useStores();
  const { user, isCaterer } = useSession();
  const token = isCaterer ? user.token : undefined;
  const planKeys = useSaved(useShallow(selectFollowedKeys));

  useEffect(() => {
    if (!token && planKeys.length === 0) return;
    return connectLive(resolveUrl("/"), {
      token,
      planKeys,
      onPlanChanged: following.refresh,
      onAdminChanged: () => queryClient.invalidateQueries(),
      onRoleChanged: session.refreshRole,
      onReconnect: resume,
    });
  }, [following, planKeys, queryClient, resolveUrl, resume, session, token]);
}
