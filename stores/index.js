import { createCatalogStore } from "./catalog.js";
import { createCelebrationsStore } from "./celebrations.js";
import { createConversationsStore } from "./conversations.js";
import { createFollowing } from "./following.js";
import { createLinksStore } from "./links.js";
import { startMirrors } from "./mirrors.js";
import { createPersonalStore } from "./personal.js";
import { createPlansStore } from "./plans.js";
import { createSavedStore } from "./saved.js";
import { createSendingStore } from "./sending.js";
import { createSessionStore } from "./session.js";
import { createSignInStore } from "./signIn.js";
import { startUnsharing } from "./unsharing.js";
import { watchVisits } from "./visits.js";

export function createStores(services) {
  const { queryClient } = services;
  const saved = createSavedStore(services);
  const plans = createPlansStore(services, saved);
  const conversations = createConversationsStore(saved);
  const following = createFollowing(services, { saved, plans, conversations });
  const sending = createSendingStore(services, { saved, plans, following, conversations });
  const links = createLinksStore(services, { saved, following });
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
      links.listen(),
      ...watchVisits(services, { saved, plans, session }),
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
    conversations,
    links,
    catalog,
    session,
    signIn,
    celebrations,
    personal: createPersonalStore({ saved, plans, session, signIn }),
    load: () =>
      Promise.all([
        saved.load(),
        session.load(),
        signIn.load(),
        links.load(),
        celebrations.checkPermission(),
      ]),
    run,
    resume,
  };
}
