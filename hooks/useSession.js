import { useStore } from "zustand";
import { useStores } from "../context/AppContext.js";

/** `{user, expiredUser, isCaterer}` */
export function useSession() {
  const session = useStore(useStores().session);
  return { ...session, isCaterer: session.user?.role === "caterer" };
}
