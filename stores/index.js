import { createCatalogStore } from "./catalog.js";
import { createCelebrationsStore } from "./celebrations.js";
import { createFollowing } from "./following.js";
import { startMirrors } from "./mirrors.js";
import { createPersonalStore } from "./personal.js";
import { createPlansStore } from "./plans.js";
import { createSavedStore } from "./saved.js";
import { createSendingStore } from "./sending.js";
import { createSessionStore } from "./session.js";
import { createSignInStore } from "./signIn.js";
import { startUnsharing } from "./unsharing.js";

export function createStores(services) {
  const { queryClient } = services;
  const saved = createSavedStore(services);
  const plans = createPlansStore(services, saved);
  const following = createFollowing(services, saved, plans);
  const sending = createSendingStore(services, { saved, plans, following });
  const catalog = createCatalogStore(services, saved);
  const celebrations = createCelebrationsStore(services, saved);
  const session = createSessionStore(services);
  const signIn = createSignInStore(services, session);

  function catchUp(send) {
    send();
    following.refresh();
    session.refreshRole();
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    catalog.fetchAll();
  }

  const resume = () => catchUp(sending.resume);

  /** Starts the work that goes on behind the screens, and returns its stop. */
  function run() {
    const stops = [
      ...startMirrors(services, saved, celebrations.permission),
      startUnsharing(saved),
      saved.followOtherTabs(),
      session.followOtherTabs(),
      ...signIn.listen(),
      services.device.onReconnect(resume),
      services.device.onForeground(() => catchUp(sending.flush)),
      services.device.onForeground(celebrations.checkPermission),
      sending.stop,
    ];
    resume();
    return () => stops.forEach((stop) => stop());
  }

  return {
    saved,
    plans,
    sending,
    following,
    catalog,
    session,
    signIn,
    celebrations,
    personal: createPersonalStore({ saved, plans, session, signIn }),
    load: () =>
      Promise.all([saved.load(), session.load(), signIn.load(), celebrations.checkPermission()]),
    run,
    resume,
  };
}
