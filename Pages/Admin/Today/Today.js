import { isMailOnToday } from "@fornovia/domain/deals/tasks.js";
import { formatLongDay } from "@fornovia/domain/format.js";
import { StyleSheet } from "react-native";
import { AfterPaint } from "../../../Components/AfterPaint.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { Column, Row, Section } from "../../../Components/Layout.js";
import { Awaiting } from "../../../Components/Remote.js";
import { ScrollingBody } from "../../../Components/Screen.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useToday } from "../../../hooks/useToday.js";
import { MailProblems } from "../Inquiry/MailProblems.js";
import { BackupNotice } from "../Manage/BackupStatus.js";
import { FirstSteps } from "./FirstSteps.js";
import { MonthChart } from "./MonthChart.js";
import { ComingUp, OpenLeads } from "./Outlook.js";
import { TaskList } from "./TaskList.js";

function Needs({ overview: { today: tasks, backups, mailProblems }, today, onShowInInbox }) {
  const stuckMail = mailProblems.filter((mail) => isMailOnToday(mail, today));
  const isClear = tasks.items.length + stuckMail.length === 0 && !backups.failure;
  return (
    <Section title={formatLongDay(today)}>
      {backups.failure && <BackupNotice backups={backups} />}
      <MailProblems problems={stuckMail} leadsToDeals />
      {isClear && (
        <EmptyState
          icon="check-circle-outline"
          title="Nothing needs you"
          hint="Inquiries, messages and whatever falls due show here by themselves."
        />
      )}
      <TaskList {...tasks} today={today} onShowInInbox={onShowInInbox} />
    </Section>
  );
}

export function Today({ onShowInInbox }) {
  const source = useRemote(useServices().adminApi.overviewQuery());
  const overview = source.data;
  const today = useToday();

  return (
    <ScrollingBody width="page">
      {!overview && <Awaiting source={source} />}
      {overview && <FirstSteps done={overview.checklist} />}
      {overview && (
        <Row wrap top gap="lg">
          <Column style={styles.main}>
            <Needs overview={overview} today={today} onShowInInbox={onShowInInbox} />
          </Column>
          <Column gap="lg" style={styles.side}>
            <AfterPaint>
              <OpenLeads counts={overview.stageCounts} onShowInInbox={onShowInInbox} />
              <ComingUp bookings={overview.upcoming} today={today} />
              <MonthChart months={overview.months} today={today} />
            </AfterPaint>
          </Column>
        </Row>
      )}
    </ScrollingBody>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 3, flexShrink: 1, flexBasis: 440 },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
