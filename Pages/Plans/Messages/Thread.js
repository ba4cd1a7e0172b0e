import { isMessage } from "@fornovia/domain/deals/conversation.js";
import { formatDay, formatTime } from "@fornovia/domain/format.js";
import { easternDay, toWallTime } from "@fornovia/domain/time/easternTime.js";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { ProposalRow } from "../Proposal/ProposalRow.js";
import { UnsentActions, reasonUnsent } from "../Unsent.js";

function Bubble({ text, isOwn, isUnsent, children }) {
  const styles = useStyles(stylesFor);
  return (
    <Column gap="xs" role="article" style={isOwn ? styles.ownSide : styles.otherSide}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.other, isUnsent && styles.unsent]}>
        <Text selectable tone={isOwn && !isUnsent ? "onTomato" : "text"}>
          {text}
        </Text>
      </View>
      {children}
    </Column>
  );
}

function Divider({ words, tone }) {
  const rule = <View style={useStyles(stylesFor).rule} />;
  return (
    <Row>
      {rule}
      <Text kind="caption" tone={tone}>
        {words}
      </Text>
      {rule}
    </Row>
  );
}

function Entry({ entry, dossier, businessName }) {
  const { at, actor, kind, text, proposalId } = entry;
  const isOwn = actor === "guest";
  if (isMessage(entry)) {
    return (
      <Bubble text={text} isOwn={isOwn}>
        <Text kind="caption" tone="muted">
          {isOwn ? "You" : businessName} · {formatTime(toWallTime(at).time)}
        </Text>
      </Bubble>
    );
  }
  if (kind === "proposal") {
    const proposal = dossier.deal.proposals.find(({ id }) => id === proposalId);
    return <ProposalRow dossier={dossier} proposal={proposal} />;
  }
  const [title, ...details] = text.split("\n");
  return (
    <Text kind="small" tone="muted" centered>
      <Text kind="label">{title}</Text>
      {details.map((line) => `\n${line}`)}
    </Text>
  );
}

function UnsentMessage({ command, dossier }) {
  const isFailed = command.state === "failed";
  return (
    <Bubble isOwn isUnsent text={command.body.text}>
      <Text role="status" kind="small" tone="muted" style={useStyles(stylesFor).toTheRight}>
        <Text kind="label" tone={isFailed ? "tomato" : "crust"}>
          {isFailed ? "Not sent." : "Waiting to send."}
        </Text>{" "}
        {reasonUnsent(command, dossier)}
      </Text>
      <Row>
        <UnsentActions command={command} kind="quiet" />
      </Row>
    </Bubble>
  );
}

/** Some of a deal's `entries`, oldest first, and then the messages that are still in the outbox. */
export function Thread({ entries, firstNewId, dossier }) {
  const { businessName } = useBusiness();
  const days = entries.map(({ at }) => easternDay(at));
  return (
    <Column role="log" aria-label="Messages">
      {entries.map((entry, at) => (
        <Fragment key={entry.id ?? at}>
          {days[at] !== days[at - 1] && <Divider words={formatDay(days[at])} tone="muted" />}
          {firstNewId && entry.id === firstNewId && <Divider words="New" tone="tomato" />}
          <Entry entry={entry} dossier={dossier} businessName={businessName} />
        </Fragment>
      ))}
      {dossier.commands
        .filter(({ type }) => type === "message")
        .map((command) => (
          <UnsentMessage key={command.id} command={command} dossier={dossier} />
        ))}
    </Column>
  );
}

const stylesFor = ({ color, edge, radius, shadow, space, tint }) =>
  StyleSheet.create({
    ownSide: { alignItems: "flex-end", marginLeft: "14%" },
    otherSide: { alignItems: "flex-start", marginRight: "14%" },
    bubble: {
      maxWidth: "100%",
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radius.lg,
    },
    own: { backgroundColor: color.tomatoFill, borderBottomRightRadius: space.xs },
    other: {
      backgroundColor: color.card,
      borderBottomLeftRadius: space.xs,
      boxShadow: shadow.small,
    },
    unsent: { backgroundColor: tint("tomato"), borderWidth: 1, borderColor: edge("tomato") },
    toTheRight: { textAlign: "right" },
    rule: { flex: 1, height: 1, backgroundColor: color.rule },
  });
