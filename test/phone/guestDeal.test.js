import { dealLink } from "@fornovia/domain/deals/links.js";
import { Linking, Platform } from "react-native";
import { sampleKeyOf } from "../../dev/sample/guests.js";
import { fill, happens, launch, quit, sees, server, tap } from "./driver.js";
import { tapLink } from "./fakes/system.js";
import { watchShows } from "./fakes/watch.js";

const linkTo = (id) => dealLink(server.url, sampleKeyOf(id));

test("a mailed link opens its plan, running or not, and the phone keeps it", async () => {
  Linking.getInitialURL.mockResolvedValue(linkTo("abernathy"));
  await launch("Changed since proposal 1");
  await tap("I'd like to book", "Send my yes");
  await sees("We have your yes");
  if (Platform.OS === "ios") {
    expect(watchShows().cards).toMatchObject([{ eventType: "Wedding", status: "Accepted" }]);
  }

  quit();
  Linking.getInitialURL.mockResolvedValue(null);
  await launch("Accepted");
  await happens(() => tapLink(linkTo("holloway")));
  await tap("Write your reply");
  await fill("Your message", "It has three.");
  await tap("Send");
  await sees(/^You · /);
});
