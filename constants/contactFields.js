export const CONTACT_FIELDS = [
  { name: "name", label: "Name", autoComplete: "name", autoCapitalize: "words" },
  { name: "email", label: "Email", kind: "email", autoComplete: "email" },
  { name: "phone", label: "Phone", kind: "phone", autoComplete: "tel" },
];
