import { dealLink } from "@fornovia/domain/deals/links.js";
import { MAX_SHARED_LINKS } from "@fornovia/domain/limits.js";
import { ApiError, conflict } from "../../errors.js";
import { hashSecret, newSecret } from "../secrets.js";

export function mustAct(key) {
  if (!key.canAct) throw new ApiError(403, "view_only", "This link can only view the plan.");
  return key;
}

/** A guest has no account. A random key, stored hashed, opens their deal. */
export function createKeys({ config, repo, live }) {
  /** `{dealId, keyHash, canAct, isFirstKey, viaAddress}`, or null for an unknown or ended key. */
  function find(secret) {
    const key = repo.keys.find(hashSecret(secret));
    return key?.dealId ? key : null;
  }

  /** The key that sends an inquiry. One that was never seen is a new deal's first. */
  function senderOf(secret) {
    const keyHash = hashSecret(secret);
    const key = repo.keys.find(keyHash);
    if (!key) return { keyHash, isFirstKey: true };
    if (!key.dealId) throw new ApiError(404, "link_ended", "This link has ended.");
    return mustAct(key);
  }

  function addLink(link) {
    const secret = newSecret();
    repo.keys.addLink({ ...link, keyHash: hashSecret(secret) });
    return dealLink(config.publicUrl, secret);
  }

  function share({ dealId, viaAddress }, { canAct }) {
    if (repo.keys.sharedCount(dealId) >= MAX_SHARED_LINKS) {
      throw conflict(
        "too_many",
        `A plan can have ${MAX_SHARED_LINKS} links. End them to make more.`,
      );
    }
    return addLink({ dealId, canAct, viaAddress, isShared: true });
  }

  function endOthers(key) {
    live.tellGuests(key.dealId);
    repo.keys.endLinksBut(key);
  }

  return {
    find,
    senderOf,
    share,
    endOthers,
    /** For whoever reads the mail of the deal's address. It ends when the address moves. */
    linkForAddress: (dealId) =>
      addLink({ dealId, canAct: true, viaAddress: true, isShared: false }),
  };
}
