import { download, upload } from "./transfers.js";

const recordUrl = (table, id) => `/admin/${table}/${encodeURIComponent(id)}`;
const inquiryUrl = (id, part) => `${recordUrl("inquiries", id)}/${part}`;

export const createAdminApi = (http) => ({
  list: (table, params) => http.get(`/admin/${table}`, { params }),
  find: (table, id) => http.get(recordUrl(table, id)),
  create: (table, record) =>
    record.file ? upload(http, `/admin/${table}`, record) : http.post(`/admin/${table}`, record),
  update: (table, id, changes) => http.patch(recordUrl(table, id), changes),
  remove: (table, id) => http.delete(recordUrl(table, id)),

  overview: () => http.get("/admin/overview"),
  exportInquiries: () => download(http, { url: "/admin/inquiries.csv" }),
  availability: (id, span) => http.get(inquiryUrl(id, "availability"), { params: span }),
  confirm: (id, options) => http.post(inquiryUrl(id, "confirm"), options),
  cancelBooking: (id, options) => http.post(inquiryUrl(id, "cancel"), options),
  saveNotes: (id, notes) => http.put(inquiryUrl(id, "notes"), notes),
  correctEmail: (id, email) => http.put(inquiryUrl(id, "email"), email),
  sendProposal: (id, draft) => http.post(inquiryUrl(id, "proposal"), draft),
  previewProposal: (id, draft) =>
    download(http, { method: "post", url: inquiryUrl(id, "proposal/preview"), data: draft }),
  prepSheet: (id) => http.get(inquiryUrl(id, "prep-sheet")),
  prepSheetPdf: (id) => download(http, { url: inquiryUrl(id, "prep-sheet.pdf") }),
  resendMail: (id) => http.post(`${recordUrl("mail", id)}/resend`),

  settings: () => http.get("/admin/settings"),
  saveSettings: (changes) => http.patch("/admin/settings", changes),
  previewTaxFile: (file) => upload(http, "/admin/tax-rates/preview", { file }),
  importTaxFile: (file) => upload(http, "/admin/tax-rates/import", { file }),
  uploadPhoto: (file) => upload(http, "/admin/photos", { file }),
  calendarFeed: () => http.get("/admin/calendar-feed"),
  replaceCalendarFeed: () => http.post("/admin/calendar-feed"),
  countCustomer: (customer) => http.post("/admin/customers/count", customer),
  eraseCustomer: (customer) => http.post("/admin/customers/erase", customer),
});
