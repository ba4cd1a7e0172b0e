import * as v from "valibot";
import { shape } from "../validation.js";
import { emailSchema } from "./contact.js";

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

/** Finds the code in what was typed or pasted, such as "123 456" or the mail's whole subject. */
export const tidyCode = (text) => text.replace(/\D/g, "").slice(0, CODE_LENGTH);

export const emailOnlySchema = shape({ email: emailSchema });

export const verificationSchema = shape({
  email: emailSchema,
  code: v.pipe(
    v.string("Enter the six-digit code."),
    v.transform((code) => code.replace(/\s/g, "")),
  ),
});
