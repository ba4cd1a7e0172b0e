import { formatCount, formatList } from "@fornovia/domain/format.js";

/**
 * The privacy policy, as sentences under headings.
 * Whatever changes what is kept or sent adds or rewrites a sentence here.
 */
export const policySections = (
  { businessName, businessEmail, businessPhone },
  { backupsKept, mailFrom },
) => ({
  "In short": [
    `${businessName} runs this app and its server. This page says what they do with what you enter.`,
    "You can browse, plan and price an event without an account, and without telling us who you are.",
    "There is no advertising, tracking or analytics, and there are no cookies. We take no payments in the app.",
  ],
  "What stays on your device": [
    "Your plans, contact details, favorite foods, interests, dietary needs and important dates are saved on your device.",
    "So are a copy of each sent plan's messages and proposals, a message that you haven't sent, the ZIP codes that you priced, and your sign-in.",
    "Your device marks which of our messages you have read. We aren't told.",
    "A plan that you open by a link in a browser is held only for that tab, unless you choose to keep it.",
    "A calendar file that you import into My Celebrations is read on your device, and isn't sent to us. The app never reads your calendar.",
    "Your phone schedules reminders by itself. A paired Apple Watch gets each recent plan's event type, date and status.",
  ],
  "What we receive": [
    "While you plan, the app sends the event's date, times, ZIP code, state and cooking setup, to check availability, travel and tax. We don't store them.",
    "An inquiry gives us your name, email address and phone number, and the plan with its venue, address and notes.",
    "It includes only the preferences, dietary needs and dates that you choose to share. A date goes without its year.",
    "If you inquire by phone, we enter the same details for you.",
    "Each plan has a random key. Once you have sent the plan, the app uses that key to get news of it.",
    "We keep the messages that you write to us, and each yes or withdrawal, with their times.",
    "If you ask to sign in, we keep your email address, and the time of each sign-in that is still open.",
    "The server uses your network address to limit abuse. It doesn't store or log it.",
  ],
  "How we use it": [
    "We use what you send to answer you, prepare a proposal and cater your event. Dietary needs go on the kitchen's prep sheet.",
    "We keep our notes, checklists, proposals, bookings and documents with it, and a record of the mail we sent you.",
    "The app mails you sign-in codes, our messages and news of your inquiry. It sends no marketing.",
  ],
  "Who else handles it": [
    "The companies that host our server and carry our mail do so for us.",
    "Anyone with a link to your plan can open it. One that can only view shows the event, its venue, status and price.",
    "One that can act, as those in our mail can, also shows your contact details, notes, preferences and messages, and can answer for you. You can end all links under the plan's Share.",
    "A booking, or a date that we hold for you, may appear in our own calendar, with your name, phone number, venue and number of guests.",
    "If one of our photos comes from another website, that site sees your network address.",
    "If Send crash reports is on, under More, then Privacy, a failure sends Sentry the kind of error, its place in our code, and the versions of the app and your system. Where that switch is missing, no reports are sent.",
    "Sentry sees your network address, but nothing that you entered.",
  ],
  "Keeping and erasing": [
    "Under More, then Privacy, you can erase what is on your device. That doesn't take back an inquiry you have sent.",
    "Under More, then Account, you can delete your account, in the app or on this website. That signs you out everywhere.",
    "We keep inquiries, bookings and documents until we erase them. Ask us to see, correct or erase yours.",
    backupsKept > 0
      ? `We keep our last ${formatCount(backupsKept, "backup")}, where erased records stay until those are replaced.`
      : "Erased records stay in any backup made before then, until that is deleted.",
  ],
  Contact: [
    `Reach ${businessName} at ${formatList([businessEmail || mailFrom, businessPhone].filter(Boolean), "or")}.`,
  ],
});
