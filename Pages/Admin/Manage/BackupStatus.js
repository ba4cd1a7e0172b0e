import { describeBackups } from "@fornovia/domain/backups.js";
import { Notice } from "../../../Components/Notice.js";
import { Awaiting } from "../../../Components/Remote.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";

function toneOf({ isDaily, lastBackupAt, failure }) {
  if (failure) return "tomato";
  return isDaily && lastBackupAt ? "basil" : "crust";
}

export function BackupNotice({ backups }) {
  const { title, lines } = describeBackups(backups);
  return <Notice tone={toneOf(backups)} title={title} text={lines.join("\n")} />;
}

export function BackupStatus() {
  const backups = useRemote(useServices().adminApi.backupsQuery());
  return backups.data ? <BackupNotice backups={backups.data} /> : <Awaiting source={backups} />;
}
