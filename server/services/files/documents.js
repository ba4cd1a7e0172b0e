import { randomUUID } from "node:crypto";
import { closeSync, openSync, readFileSync, readSync } from "node:fs";
import { badInput } from "../../errors.js";
import { documentFile } from "./uploads.js";

// Some billing systems put bytes of their own before the header, and readers allow it.
const PDF_START = /^\s*%PDF-\d|%PDF-\d[^]*\d\s+obj\b/;

function isPdf(file) {
  const start = Buffer.alloc(2048);
  const descriptor = openSync(file);
  readSync(descriptor, start);
  closeSync(descriptor);
  return PDF_START.test(start.toString());
}

export function createDocuments({ repo, erasure, mailQueue, notices, uploads }) {
  /** A document follows a deal only while both belong to the same customer. */
  function dealIdFor({ linkedEventId, customerEmail }, dealId) {
    const event = linkedEventId && repo.events.find(linkedEventId);
    if (linkedEventId && event?.customerEmail !== customerEmail) {
      throw badInput({ linkedEventId: "Choose one of this customer's events." });
    }
    const deal = repo.deals.find(event?.dealId ?? dealId ?? null);
    return deal?.email === customerEmail ? deal.id : null;
  }

  function add(fields, file, { dealId, id = randomUUID() } = {}) {
    if (!isPdf(file)) {
      throw badInput({ file: "That file isn't a PDF. Save or print it as one first." });
    }
    const document = {
      ...fields,
      id,
      dealId: dealIdFor(fields, dealId),
      createdAt: new Date().toISOString(),
    };
    uploads.adopt(documentFile(id), file, () => {
      repo.documents.save(document);
      notices.documentLinked(document);
    });
    return repo.documents.find(id);
  }

  const holds = ({ id }, file) =>
    readFileSync(uploads.pathOf(documentFile(id))).equals(readFileSync(file));

  function save(edited, before) {
    const document = { ...edited, dealId: dealIdFor(edited, edited.dealId) };
    repo.documents.save(document);
    if (document.customerEmail === before.customerEmail) return;
    // A mail that still waits was written for the other customer, and may open their deal.
    repo.customers.dropUnsentDocumentMail({ documentId: document.id });
    notices.documentLinked(document);
  }

  function readdress(documentId, email) {
    repo.customers.readdressDocument({ documentId, email });
    mailQueue.wake();
  }

  function remove({ id }) {
    repo.documents.remove(id);
    erasure.finish();
  }

  return { add, holds, save, readdress, remove };
}
