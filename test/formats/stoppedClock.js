// Loaded into a server, so that the holds of a release's data haven't lapsed.
import { mock } from "node:test";

mock.timers.enable({ apis: ["Date"], now: new Date(process.env.CLOCK_STOPPED_AT) });
