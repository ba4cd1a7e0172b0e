import { useRef } from "react";
import { useServices } from "../context/AppContext.js";

/** Gives a request the same id when it is tried again, and a new one once it has been edited. */
export function useRequestId() {
  const { device } = useServices();
  const last = useRef(null);
  return (request) => {
    const content = JSON.stringify(request);
    if (last.current?.content !== content) last.current = { content, id: device.newId() };
    return last.current.id;
  };
}
