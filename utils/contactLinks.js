import { dialable } from "@fornovia/domain/people/contact.js";
import { Linking } from "react-native";

export const callPhone = (phone) => Linking.openURL(`tel:${dialable(phone)}`);

// An address may hold "?" or "&", which would start the link's own fields.
export const writeMail = (email) =>
  Linking.openURL(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`);
