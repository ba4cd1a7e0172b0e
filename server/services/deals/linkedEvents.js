import { partOfBooking } from "../time/calendar.js";

export function createLinkedEvents({ repo, customers, documents }) {
  function save(event, before) {
    if (before?.inquiryId && (event.date !== before.date || event.status === "cancelled")) {
      throw partOfBooking("event");
    }
    repo.events.save(event);
    if (!before || event.customerEmail === before.customerEmail) return;
    if (event.dealId) customers.correctEmail(event.dealId, event.customerEmail);
    for (const { id } of repo.documents.ofEvent(event.id)) {
      documents.readdress(id, event.customerEmail);
    }
  }

  function remove(event) {
    if (event.inquiryId) throw partOfBooking("event");
    repo.events.remove(event.id);
  }

  return { save, remove };
}
