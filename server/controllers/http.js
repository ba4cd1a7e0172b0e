import { promisify } from "node:util";
import { spanSchema } from "@fornovia/domain/catalog/records.js";
import { mustExist, notFound, parse } from "../errors.js";
import { documentFile } from "../services/files/uploads.js";

export const planKeyOf = (request) => request.get("X-Plan-Key") ?? "";

export const inquiryIn = (repo, request) =>
  mustExist(repo.deals.findInquiry(request.params.id), "inquiry");

export function spanInQuery({ query }) {
  // A bare "+" before an offset arrives as a space.
  const restore = (text) => String(text).replace(/ (\d\d:\d\d)$/, "+$1");
  return parse(spanSchema, { start: restore(query.start), end: restore(query.end) });
}

export function sendReceipt(response, { inquiry, isNew }) {
  const { id, status, revisionOf, estimate, seenTotalCents, createdAt } = inquiry;
  response
    .status(isNew ? 201 : 200)
    .json({ id, status, revisionOf, estimate, seenTotalCents, createdAt });
}

export async function sendUpload(response, uploads, name) {
  try {
    await promisify(response.sendFile).call(response, name, {
      root: uploads.folder,
      cacheControl: false,
    });
  } catch {
    throw notFound("file");
  }
}

export function sendDocument(response, uploads, { id, title }) {
  response.attachment(`${title.replace(/[/\\]/g, " ")}.pdf`);
  return sendUpload(response, uploads, documentFile(id));
}
