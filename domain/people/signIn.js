import * as v from "valibot";
import { shape } from "../validation.js";
import { emailSchema } from "./contact.js";

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

/** Finds the code in what was typed or pasted, such as "123 456" or the mail's whole subject. */
export const tidyCode = (text) => text.replace(/\D/g, "").slice(0, CODE_LENGTH);

export const signInLink = (publicUrl, secret) => `${publicUrl}/account#${secret}`;

/** Finds it in a link or a whole mail, also where a mail filter has wrapped the link in its own. */
export const secretInSignInLink = (text) => /account(?:#|%23)([\w-]{1,43})/.exec(text)?.[1];

export const emailOnlySchema = shape({ email: emailSchema });

const codeProof = shape({
  email: emailSchema,
  code: v.pipe(
    v.string("Enter the six-digit code."),
    v.transform((code) => code.replace(/\s/g, "")),
  ),
});
const linkProof = shape({ link: v.string("Open the link in the mail.") });

export const verificationSchema = v.lazy((proof) =>
  "link" in Object(proof) ? linkProof : codeProof,
);
