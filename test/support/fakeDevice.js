import { randomBytes, randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { otherTabs } from "../../adapters/otherTabs.js";
import { createRecordingNotifier } from "../../dev/standIns/recordingNotifier.js";
import { createRecordingWatch } from "../../dev/standIns/recordingWatch.js";
import { createServices } from "../../services/index.js";
import { createStores } from "../../stores/index.js";

const EMPTY_VAULT = { read: async () => null, write: async () => {}, clear: async () => {} };

export const memoryStorage = (disk) => ({
  keys: async () => Object.keys(disk),
  read: async (key) => disk[key] ?? null,
  write: async (key, text) => (disk[key] = text),
  remove: async (key) => delete disk[key],
  onChangeElsewhere: () => () => {},
});

/** The app's real services and stores, over a device that keeps its storage in `disk`. */
export function fakeDevice(
  server,
  { disk = {}, isOnline = () => true, guestApi, ...adapters } = {},
) {
  const events = new EventEmitter();
  const on = (name) => (listener) => {
    events.on(name, listener);
    return () => events.off(name, listener);
  };
  const services = createServices({
    apiUrl: `${server.url}/api`,
    storage: memoryStorage(disk),
    device: {
      newId: randomUUID,
      newSecret: () => randomBytes(32).toString("hex"),
      isOnline,
      onReconnect: on("reconnect"),
      onForeground: on("foreground"),
    },
    sessionVault: EMPTY_VAULT,
    signInVault: EMPTY_VAULT,
    openedLinks: { take: () => () => {} },
    otherTabs,
    files: { clearCopies() {} },
    crashReports: { setEnabled() {}, report: (error) => events.emit("error", error) },
    notifier: createRecordingNotifier(),
    watchLink: createRecordingWatch(),
    ...adapters,
  });
  const stores = createStores({ ...services, ...(guestApi && { guestApi }) });
  return { ...stores, services, disk, events };
}

/** A device that has started, and stops when the test ends. */
export async function runningDevice(test, server, options) {
  const device = fakeDevice(server, options);
  await device.load();
  test.after(device.run());
  return device;
}
