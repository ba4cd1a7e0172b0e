import { DIETARY_TAGS } from "@fornovia/domain/catalog/diets.js";
import { PhotoField, PhotoValue } from "./editorFields.js";

export const OLD_INQUIRIES_STAY = "Inquiries that already name it don't change.";

export const name = { name: "name", label: "Name", autoCapitalize: "words" };
export const description = { name: "description", label: "Description", kind: "paragraphs" };
export const dietaryTags = {
  name: "dietaryTags",
  label: "Dietary tags",
  kind: "choices",
  options: DIETARY_TAGS,
};
export const photo = {
  name: "photoUrl",
  label: "Photo",
  kind: "custom",
  Control: PhotoField,
  Value: PhotoValue,
};
export const active = {
  name: "active",
  label: "Shown to guests",
  kind: "toggle",
  hint: "Turn off to retire it. Old inquiries keep it.",
};
