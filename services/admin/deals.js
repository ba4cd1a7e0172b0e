const pathOf = (inquiryId, part = "") => `/inquiries/${encodeURIComponent(inquiryId)}${part}`;

export const dealCalls = ({ ask, file, query, write }) => ({
  overviewQuery: () => query("/overview"),
  inboxQuery: (filter) => query("/inquiries", filter),
  inboxIds: (filter) => query("/inquiry-ids", filter).queryFn(),
  leadsQuery: (month) => query("/leads", { month }),
  closeLeads: (request) => write("post", "/inquiries/close", request),
  undoClose: (ids) => write("post", "/inquiries/undo-close", { ids }),
  exportInquiries: () => file("/inquiries.csv"),

  inquiryQuery: (id) => query(pathOf(id)),
  availabilityQuery: (id, event) => query(pathOf(id, "/availability"), event),
  prepSheetQuery: (id) => query(pathOf(id, "/prep-sheet")),
  prepSheetPdf: (id) => file(pathOf(id, "/prep-sheet.pdf")),

  takeInquiry: (inquiry) => write("post", "/inquiries", inquiry),
  setStatus: (id, change) => write("patch", pathOf(id), change),
  confirm: (id, options) => write("post", pathOf(id, "/confirm"), options),
  cancelBooking: (id, options) => write("post", pathOf(id, "/cancel"), options),
  closeLead: (id, options) => write("post", pathOf(id, "/close"), options),
  hold: (id, options) => write("post", pathOf(id, "/hold"), options),
  releaseHold: (id) => write("delete", pathOf(id, "/hold")),
  tick: (id, itemId, details) => write("put", pathOf(id, `/checklist/${itemId}`), details),
  untick: (id, itemId) => write("delete", pathOf(id, `/checklist/${itemId}`)),
  writeMessage: (id, message) => write("post", pathOf(id, "/messages"), message),
  markRead: (id, through) => write("post", pathOf(id, "/read"), { through }),
  saveNotes: (id, notes) => write("put", pathOf(id, "/notes"), notes),
  correctEmail: (id, email) => write("put", pathOf(id, "/email"), email),
  removeNeed: (id, text) => write("post", pathOf(id, "/dietary-needs/remove"), { text }),
  sendProposal: (id, draft) => write("post", pathOf(id, "/proposal"), draft),
  previewProposal: (id, draft) =>
    file(pathOf(id, "/proposal/preview"), { method: "post", data: draft }),

  countCustomer: (customer) => ask("/customers/count", customer),
  eraseCustomer: (customer) => write("post", "/customers/erase", customer),
});
