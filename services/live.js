import { io } from "socket.io-client";

/** Listens for changes to these plans and, with a caterer's token, to Admin. Returns its stop. */
export function connectLive(
  origin,
  { token, planKeys, onPlanChanged, onAdminChanged, onRoleChanged, onReconnect },
) {
  const socket = io(origin, {
    auth: { token },
    transports: ["websocket", "polling"],
    tryAllTransports: true,
    forceNew: true,
  });
  // Whatever changed while the socket was down is fetched once it listens again.
  socket.on("connect", () => socket.emit("follow", planKeys, onPlanChanged));
  socket.io.on("reconnect", onReconnect);
  socket.on("plan:changed", ({ dealId }) => onPlanChanged(dealId));
  socket.on("admin:changed", onAdminChanged);
  socket.on("role:changed", onRoleChanged);
  return () => void socket.close();
}
