import { moved } from "@fornovia/domain/catalog/order.js";
import { useRef, useState } from "react";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useRecords } from "./useRecords.js";

/** A list whose moves show at once, and are saved in turn. One that fails is taken back. */
export function useOrder(table) {
  const { adminApi } = useServices();
  const toast = useToast();
  const records = useRecords(table);
  const [unsaved, setUnsaved] = useState([]);
  const saving = useRef(Promise.resolve());

  function move(next) {
    setUnsaved((moves) => [...moves, next]);
    saving.current = saving.current
      .then(() => adminApi.moveRecord(table, next))
      .catch(({ message }) => toast(`That move may not be saved. ${message}`, "tomato"))
      .then(() => records.refresh({ cancelRefetch: false }))
      .then(() => setUnsaved((moves) => moves.slice(1)));
  }

  return { ...records, data: records.data && unsaved.reduce(moved, records.data), move };
}
