import { inquiryPath } from "./requests.js";

export const kitchenCalls = ({ file, query, write }) => ({
  prepSheetQuery: (id) => query(inquiryPath(id, "/prep-sheet")),
  prepSheetPdf: (id) => file(inquiryPath(id, "/prep-sheet.pdf")),
  saveCrewNote: (id, edit) => write("put", inquiryPath(id, "/crew-note"), edit),
  kitchenSheetQuery: (span) => query("/kitchen-sheet", span),
  kitchenSheetPdf: (span) => file("/kitchen-sheet.pdf", { params: span }),
});
