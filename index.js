import { registerRootComponent } from "expo";
import App from "./App.js";
import { createAdapters } from "./adapters/index.js";
import { keepAppOffline } from "./adapters/offlineCopy";
import { environment } from "./config/environment.js";
import { createServices } from "./services/index.js";
import { createStores } from "./stores/index.js";

const services = createServices(createAdapters(environment()));
const stores = createStores(services);

keepAppOffline();
registerRootComponent(() => <App services={services} stores={stores} />);
