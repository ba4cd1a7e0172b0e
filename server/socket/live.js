import { planKeySchema } from "@fornovia/domain/deals/requests.js";
import { MAX_JSON_BYTES } from "@fornovia/domain/limits.js";
import { Server } from "socket.io";
import * as v from "valibot";
import { hashSecret } from "../services/secrets.js";

const SIGNED_IN = "signed-in";
const followedKeys = v.fallback(v.pipe(v.array(planKeySchema), v.maxLength(1000)), []);

/** Tells devices that something changed. An event only names the deal: each device asks over HTTP. */
export function createLive({ repo }) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_JSON_BYTES });

  io.on("connection", (socket) => {
    const tokenHash = hashSecret(v.parse(v.fallback(v.string(), ""), socket.handshake.auth.token));
    if (repo.accounts.liveSession(tokenHash)) {
      socket.data.tokenHash = tokenHash;
      socket.join(SIGNED_IN);
    }

    let planRooms = [];
    socket.on("follow", (planKeys, acknowledge) => {
      planRooms.forEach((room) => socket.leave(room));
      planRooms = v.parse(followedKeys, planKeys).map(hashSecret);
      socket.join(planRooms);
      if (typeof acknowledge === "function") acknowledge();
    });
  });

  // The role is read for every event, so a sign-out or a revoked role takes effect at once.
  function tellUsers(event, hears) {
    for (const id of io.sockets.adapter.rooms.get(SIGNED_IN) ?? []) {
      const socket = io.sockets.sockets.get(id);
      const user = repo.accounts.liveSession(socket.data.tokenHash);
      if (user && hears(user)) socket.emit(event);
    }
  }

  const tellCaterers = () => tellUsers("admin:changed", ({ role }) => role === "caterer");

  return {
    attach: (httpServer) => io.attach(httpServer),
    close: () => io.close(),
    tellCaterers,
    tellOfRole: (email) => tellUsers("role:changed", (user) => user.email === email),
    tellGuests(dealId) {
      const rooms = repo.keys.hashesOf(dealId);
      // With no rooms named, it would go to every socket.
      if (rooms.length > 0) io.to(rooms).emit("plan:changed", { dealId });
    },
    /** Middleware that tells the caterers once a request has changed something. */
    announceWrites(request, response, next) {
      if (request.method !== "GET") {
        response.on("finish", () => response.statusCode < 300 && tellCaterers());
      }
      next();
    },
  };
}
