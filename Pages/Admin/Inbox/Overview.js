import { countdown } from "@fornovia/domain/celebrations/celebrations.js";
import { formatCount } from "@fornovia/domain/format.js";
import { daysBetween } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { memo, useState } from "react";
import { Chips } from "../../../Components/Chips.js";
import { Card, Column, Grid, Row } from "../../../Components/Layout.js";
import { Skeleton } from "../../../Components/Skeleton.js";
import { Text } from "../../../Components/Text.js";
import { Touch } from "../../../Components/Touch.js";
import { useServices } from "../../../context/AppContext.js";
import { useIsWide } from "../../../hooks/useIsWide.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useToday } from "../../../hooks/useToday.js";
import { MailProblems } from "../Inquiry/MailProblems.js";
import { Checklist } from "./Checklist.js";
import { MonthChart } from "./MonthChart.js";

function waitingFor({ createdAt }, today) {
  const days = daysBetween(easternDay(createdAt), today);
  return days > 0 ? formatCount(days, "day") : "Today";
}

function ShortList({ items, none, when, tone, onOpen }) {
  const today = useToday();
  if (items.length === 0) return <Text tone="muted">{none}</Text>;
  return items.map((item) => (
    <Touch key={item.id} onPress={() => onOpen(item.id)}>
      <Row>
        <Column gap="none" grow>
          <Text kind="label" numberOfLines={1}>
            {item.name}
          </Text>
          <Text kind="small" tone="muted" numberOfLines={1}>
            {item.title}
          </Text>
        </Column>
        <Text kind="label" tone={tone}>
          {when(item, today)}
        </Text>
      </Row>
    </Touch>
  ));
}

export const Overview = memo(function Overview({ onOpen }) {
  const { adminApi } = useServices();
  const { data, error } = useRemote(adminApi.overviewQuery());
  const isWide = useIsWide();
  const [chosen, setChosen] = useState("waiting");
  // The inbox below says why, when neither could be loaded.
  if (!data) return error ? null : <Skeleton cards={1} />;

  const titles = {
    waiting: `Waiting · ${data.counts.new + data.counts.reviewing}`,
    upcoming: "Coming up",
    months: "By month",
  };
  const panels = {
    waiting: (
      <ShortList
        items={data.waiting}
        none="Nobody is waiting for a reply."
        when={waitingFor}
        tone="tomato"
        onOpen={onOpen}
      />
    ),
    upcoming: (
      <ShortList
        items={data.upcoming}
        none="No bookings ahead."
        when={({ date }, today) => countdown(date, today)}
        tone="basil"
        onOpen={onOpen}
      />
    ),
    months: <MonthChart months={data.months} />,
  };

  return (
    <Column gap="sm" role="region" aria-label="Overview">
      <Checklist done={data.checklist} />
      <MailProblems problems={data.mailProblems} onOpen={onOpen} />
      {isWide ? (
        <Grid least={250}>
          {Object.keys(panels).map((name) => (
            <Card key={name} gap="xs" grow>
              <Text kind="heading" level={2}>
                {titles[name]}
              </Text>
              {panels[name]}
            </Card>
          ))}
        </Grid>
      ) : (
        <Card gap="sm">
          <Chips
            scrolls
            role="tab"
            label="Overview"
            options={titles}
            value={chosen}
            onChange={setChosen}
          />
          {panels[chosen]}
        </Card>
      )}
    </Column>
  );
});
