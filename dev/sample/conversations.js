// What happened to the sample's deals after their first answer, so that each stage has one.
import { easternDay, toInstant } from "@fornovia/domain/time/easternTime.js";

const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();

const DISCOUNT = { label: "Early booking discount", qty: 1, unitCents: -25_000 };

export async function seedConversations({ repo, deals, proposals }, revise) {
  const inquiryOf = repo.deals.findInquiry;
  const apply = (id, hours, command) =>
    deals.apply(inquiryOf(id).dealId, { inquiryId: id, ...command }, hoursAgo(hours));
  const say = (id, hours, actor, text) => apply(id, hours, { type: "message", actor, text });
  const read = (id) => apply(id, 0, { type: "markRead", unseenCount: 0 });
  const hold = (id, hours, days) =>
    apply(id, hours, {
      type: "hold",
      until: toInstant(`${easternDay(hoursAgo(-24 * days))}T23:59`),
    });

  async function propose(id, hours, note, ownLines = []) {
    const inquiry = inquiryOf(id);
    const draft = { note, lines: [...inquiry.estimate.lines, ...ownLines] };
    await proposals.send(
      inquiry,
      { ...draft, proposalId: `sample-proposal-${id}` },
      hoursAgo(hours),
    );
  }

  const accept = (id, hours) =>
    apply(id, hours, { type: "accept", proposalId: `sample-proposal-${id}` });

  await propose("nguyen", 1550, "Congratulations! We would love to cook for you.", [DISCOUNT]);
  accept("nguyen", 1500);
  apply("nguyen", 1490, {
    type: "confirm",
    message: "The date is yours. See you among the vines!",
  });

  say("abernathy", 270, "caterer", "Is the meadow firm enough for the truck?");
  say("abernathy", 266, "guest", "Yes, there is a gravel pad right beside the barn.");
  read("abernathy");
  await propose("abernathy", 240, "Congratulations! We would love to cook for you.", [DISCOUNT]);
  revise("abernathy", { adults: 172, children: 12 }, 4);
  await propose(
    "abernathy-revision",
    20,
    "Here it is again with the cousins counted in, June. Your discount stays. We will have the first pizzas out as the speeches end.",
  );

  await propose("castellano", 480, "Thank you for thinking of us for the anniversary.");

  await propose("delacroix", 150, "What a setting. We would be glad to be part of it.");
  await propose("lindqvist-again", 312, "Good to hear from you again, Per.");
  hold("lindqvist-again", 311, 5);
  hold("abernathy", 19, 1);
  apply("haddad", 300, { type: "close", reason: "lost" });
  apply("spam", 150, { type: "close", reason: "junk" });

  await propose("mbeki", 120, "We will bring both ovens, so that nobody waits long.");
  accept("mbeki", 5);
  say("mbeki", 5, "guest", "We're in! Could you arrive by the loading dock?");

  say(
    "holloway",
    0,
    "caterer",
    "Does the roof have two separate 20-amp circuits for our stations?",
  );
  apply("sato", 200, { type: "withdraw", text: "We moved the party to next spring. Thank you!" });
  read("sato");
  apply("varga", 0, {
    type: "cancel",
    message: "Cancelled as you asked. We hope for another time.",
  });
}
