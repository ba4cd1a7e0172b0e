import { nextStepOf } from "@fornovia/domain/deals/nextStep.js";
import { CommonActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { Awaiting } from "../../Components/Remote.js";
import { Screen } from "../../Components/Screen.js";
import { useStores } from "../../context/AppContext.js";
import { useRemote } from "../../hooks/useRemote.js";
import { useToday } from "../../hooks/useToday.js";
import { selectDossier } from "../../stores/selectors.js";
import { DeadLink, GET_A_NEW_LINK } from "./EndedLinkScreen.js";

const DEAD_LINKS = {
  link_cut: {
    title: "This link isn't complete",
    hint: "Part of it is missing. Open it again from the mail or message, or copy all of it.",
  },
  link_ended: { title: "This link has ended, or was mistyped", hint: GET_A_NEW_LINK },
};

/** The plan's screen, under its proposal when that waits for an answer. */
function screensFor({ plan, deal }, today) {
  const params = { planId: plan.id };
  const isProposed = deal?.canAct && nextStepOf(deal, today) === "proposed";
  return [
    { name: "Plan", params },
    isProposed && { name: "YourProposal", params: { ...params, version: deal.proposal.version } },
  ].filter(Boolean);
}

/** Where a link to a plan arrives. Its key comes from the store, and never through the navigator. */
export function OpenLinkScreen({ navigation, route }) {
  const { links, saved } = useStores();
  const { key } = useStore(links);
  const today = useToday();
  const opening = useRemote({
    queryKey: ["opening", key],
    queryFn: () => links.open(key),
    enabled: Boolean(key),
    gcTime: 0,
  });
  const planId = opening.data;

  useEffect(() => {
    if (!planId) return;
    const screens = screensFor(selectDossier(saved.getState(), planId), today);
    navigation.dispatch((state) => {
      const under = state.routes.filter(
        (other) => other.key !== route.key && other.params?.planId !== planId,
      );
      const routes = [...under, ...screens];
      return CommonActions.reset({ routes, index: routes.length - 1 });
    });
  }, [navigation, planId, route.key, saved, today]);

  useEffect(() => navigation.addListener("beforeRemove", links.forgetKey), [links, navigation]);

  const deadLink = DEAD_LINKS[key ? opening.error?.code : "link_cut"];
  return (
    <Screen title="Plan">
      {deadLink ? (
        <DeadLink {...deadLink} />
      ) : (
        <Awaiting source={opening} title="We couldn't open your plan" />
      )}
    </Screen>
  );
}
