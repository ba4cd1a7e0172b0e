import { parsePhoneNumberFromString } from "libphonenumber-js/min";

function read(phone) {
  const number = parsePhoneNumberFromString(phone, "US");
  return number?.isPossible() ? number : null;
}

/** The digits that every way of writing this number has: those after its country code. */
export const phoneDigits = (phone) => read(phone)?.nationalNumber ?? phone.replace(/\D/g, "");

/** "(404) 555-0123". One that can't be read stays as it was typed. */
export function formatPhone(phone) {
  const number = read(phone);
  if (!number) return phone;
  return number.countryCallingCode === "1" ? number.formatNational() : number.formatInternational();
}
