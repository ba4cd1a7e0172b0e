import * as v from "valibot";
import { requiredLine, shape, tidyPasted } from "../validation.js";

const EMAIL_MESSAGE = "Enter one email address, like name@example.com.";
const PHONE_MESSAGE = "Enter a phone number with its area code.";

// One plain ASCII address: a mail library would read "a@x, b@y" as two recipients.
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]+(-+[a-z\d]+)*\.)+[a-z][a-z\d-]+$/i;
const EXTENSION = /,? ?(x|ext\.?|extension|#) ?\d{1,6}$/i;

export const emailSchema = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.transform(tidyPasted),
  v.maxLength(254, EMAIL_MESSAGE),
  v.regex(EMAIL, EMAIL_MESSAGE),
  v.toLowerCase(),
);

/** What a `tel:` link needs: the digits and any leading plus, without the extension. */
export const dialable = (phone) => phone.replace(EXTENSION, "").replace(/[^\d+]/g, "");

const isPhone = (text) =>
  /^[\d ()+./\u2010-\u2015-]+$/.test(text.replace(EXTENSION, "")) &&
  /^\+?\d{7,17}$/.test(dialable(text));

export const phoneSchema = v.pipe(
  v.string(PHONE_MESSAGE),
  v.transform(tidyPasted),
  v.maxLength(40, PHONE_MESSAGE),
  v.check(isPhone, PHONE_MESSAGE),
);

export const contactSchema = shape({
  name: requiredLine("Enter a name."),
  email: emailSchema,
  phone: phoneSchema,
});
