import { pdfText } from "../support/pdfText.js";
import { drive } from "./driver.js";
import { expect, test } from "./fixtures.js";

test("a note for the crew reaches the kitchen sheet, whose days survive Back", async ({
  caterer: app,
  page,
}) => {
  const { plan } = await app.api.get("/admin/inquiries/nguyen");
  await page.goto(`/admin/kitchen-sheet?from=${plan.date}&to=${plan.date}`);
  await app.tap(/^Zoë and Luca/);
  await app.tap(/^(Add a note|Edit)$/);
  await app.fill({ Note: "Ask for Dana" });
  await app.tap("Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.tap("Go back");
  await app.sees("For the crew: Ask for Dana");
  expect(await pdfText(await app.download("PDF to print"))).toMatch(
    /nut allergy.*Ask for Dana.*Margherita/,
  );
});

test("a colleague is added, and loses Admin while they look at the app", async ({
  caterer: app,
  page,
  browser,
  server,
}) => {
  const email = "gia@fornovia.test";
  await page.goto("/admin?section=manage");
  await app.tap(/^Colleagues/);
  await app.tap("Add a colleague");
  await app.fill({ "Their email": email });
  await app.tap("Add");
  await server.mailTo(email, /can now use Admin/);

  const gia = drive(await browser.newPage({ baseURL: server.url }));
  await gia.startWith({ "fornovia.session": JSON.stringify((await server.signIn(email)).user) });
  const isListening = gia.page
    .waitForEvent("websocket")
    .then((socket) =>
      socket.waitForEvent("framesent", ({ payload }) => payload.includes("follow")),
    );
  await gia.page.goto("/menu");
  await isListening;
  await gia.sees(/^Admin$/);
  await app.tap(`Remove ${email}`);
  await app.tap("Remove");
  await gia.doesNotSee(/^Admin$/);
  await app.sees("replace the calendar's address");
  await gia.page.close();
});
