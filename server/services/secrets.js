import { hash, randomBytes } from "node:crypto";

export const newSecret = () => randomBytes(32).toString("base64url");

/** For secrets too long to guess, which need no salt or slow hash. */
export const hashSecret = (secret) => hash("sha256", secret);
