import { inquiryPath } from "./requests.js";

export const dealCalls = ({ ask, file, query, write }) => ({
  overviewQuery: () => query("/overview"),
  inboxQuery: (filter) => query("/inquiries", filter),
  inboxIds: (filter) => query("/inquiry-ids", filter).queryFn(),
  leadsQuery: (month) => query("/leads", { month }),
  closeLeads: (request) => write("post", "/inquiries/close", request),
  undoClose: (ids) => write("post", "/inquiries/undo-close", { ids }),
  exportInquiries: () => file("/inquiries.csv"),

  inquiryQuery: (id) => query(inquiryPath(id)),

  setStatus: (id, change) => write("patch", inquiryPath(id), change),
  confirm: (id, options) => write("post", inquiryPath(id, "/confirm"), options),
  cancelBooking: (id, options) => write("post", inquiryPath(id, "/cancel"), options),
  closeLead: (id, options) => write("post", inquiryPath(id, "/close"), options),
  hold: (id, options) => write("post", inquiryPath(id, "/hold"), options),
  releaseHold: (id) => write("delete", inquiryPath(id, "/hold")),
  tick: (id, itemId, details) => write("put", inquiryPath(id, `/checklist/${itemId}`), details),
  untick: (id, itemId) => write("delete", inquiryPath(id, `/checklist/${itemId}`)),
  writeMessage: (id, message) => write("post", inquiryPath(id, "/messages"), message),
  markRead: (id, through) => write("post", inquiryPath(id, "/read"), { through }),
  saveNotes: (id, notes) => write("put", inquiryPath(id, "/notes"), notes),
  correctEmail: (id, email) => write("put", inquiryPath(id, "/email"), email),
  removeNeed: (id, text) => write("post", inquiryPath(id, "/dietary-needs/remove"), { text }),
  sendProposal: (id, draft) => write("post", inquiryPath(id, "/proposal"), draft),
  previewProposal: (id, draft) =>
    file(inquiryPath(id, "/proposal/preview"), { method: "post", data: draft }),

  eraseDeal: (id) => write("post", inquiryPath(id, "/erase")),
  countCustomer: (customer) => ask("/customers/count", customer),
  eraseCustomer: (customer) => write("post", "/customers/erase", customer),
});
