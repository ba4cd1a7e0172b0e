import { dialable } from "@fornovia/domain/people/contact.js";
import { Linking } from "react-native";

export const callPhone = (phone) => Linking.openURL(`tel:${dialable(phone)}`);

/** Opens a new mail, with any `subject` and `body` filled in. */
export function writeMail(email, mail = {}) {
  // An address may hold "?" or "&", which would start the link's own fields.
  const address = email.split("@").map(encodeURIComponent).join("@");
  const fields = Object.entries(mail).map(
    ([name, text]) => `${name}=${encodeURIComponent(text.replaceAll("\n", "\r\n"))}`,
  );
  return Linking.openURL([`mailto:${address}`, fields.join("&")].filter(Boolean).join("?"));
}
