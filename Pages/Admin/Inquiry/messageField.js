export const whereItGoes = (email) =>
  email
    ? `We mail it to ${email}, and it shows in their plan.`
    : "They have no email address, so no mail goes. Tell them yourself.";

/** The caterer's words that go with a change of stage. `news` says what the guest is mailed. */
export const messageField = (email, news = `We mail the news to ${email}, with your message.`) => ({
  name: "message",
  label: "Message (optional)",
  kind: "paragraphs",
  hint: email ? news : "They have no email address, so tell them yourself.",
});
