import { registerRootComponent } from "expo";
import App from "../App.js";
import { createAdapters } from "../adapters/index.js";
import { environment } from "../config/environment.js";
import { createServices } from "../services/index.js";
import { createStores } from "../stores/index.js";
import { DevDrawer } from "./drawer/DevDrawer.js";
import { createRecordingNotifier } from "./standIns/recordingNotifier.js";
import { createRecordingWatch } from "./standIns/recordingWatch.js";

const { apiUrl } = environment(process.env.EXPO_PUBLIC_DEV_API_URL);
// The dev server catches crash reports as it does mail.
const adapters = createAdapters({ apiUrl, sentryDsn: `http://dev@${new URL(apiUrl).host}/dev/1` });
const services = createServices({
  ...adapters,
  notifier: createRecordingNotifier(adapters.notifier),
  watchLink: createRecordingWatch(adapters.watchLink),
});
const stores = createStores(services);

registerRootComponent(() => <App services={services} stores={stores} overlay={<DevDrawer />} />);
