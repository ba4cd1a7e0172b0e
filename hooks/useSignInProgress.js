import { useStore } from "zustand";
import { useStores } from "../context/AppContext.js";

/** `{email, sentAt, warning, link, remember}` */
export const useSignInProgress = () => useStore(useStores().signIn);
