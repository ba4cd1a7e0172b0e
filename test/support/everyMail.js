import { eventually } from "./eventually.js";
import { CONTACT, changeByPhone, needing, sendInquiry } from "./examples.js";

/** Takes deals through all that sends mail, with these words wherever someone can type. Gives that mail. */
export async function causeEveryMail(server, admin, { name, venueName, need, message }) {
  const plan = { venueName, notes: message, ...needing(need) };
  const contact = { ...CONTACT, name };
  const setStatus = ({ path }, status) => admin.patch(path, { status, message });
  const confirm = ({ path }) => admin.post(`${path}/confirm`, { message, force: true });

  const lost = await sendInquiry(server, plan, { contact });
  await setStatus(lost, "declined");
  await setStatus(lost, "new");
  await lost.act("withdraw", { text: message });

  const inquiry = await sendInquiry(server, plan, { contact });
  const revise = (adults) => inquiry.revise({ adults }, { contact });
  await setStatus(inquiry, "reviewing");
  await inquiry.act("messages", { text: message });
  await admin.post(`${inquiry.path}/messages`, { requestId: "an-answer", text: message });
  await admin.post(`${inquiry.path}/proposal`, { note: message });
  await inquiry.act("accept", { proposalId: (await inquiry.deal()).proposal.id });
  await confirm(inquiry);
  await (await revise(70)).act("withdraw", { text: message });
  const tooMany = await revise(200);
  await setStatus(tooMany, "reviewing");
  await setStatus(tooMany, "declined");
  const byPhone = await changeByPhone(admin, tooMany, { ...plan, adults: 80 }, { contact });
  await confirm(byPhone);
  const final = await changeByPhone(
    admin,
    byPhone,
    { ...plan, adults: 84 },
    { contact, isFinalCount: true },
  );
  await admin.post(`${final.path}/cancel`, { message });

  await admin.upload("/admin/documents", "%PDF-1.7", {
    customerEmail: contact.email,
    inquiryId: inquiry.id,
    title: `Invoice for ${name}`,
    kind: "invoice",
  });
  await (await server.signIn(contact.email)).delete("/me");
  await admin.post("/admin/colleagues", { email: "colleague@example.test" });
  await eventually(() => server.query("SELECT 1 FROM mail WHERE state != 'sent'").length === 0);
  return server.mail;
}
