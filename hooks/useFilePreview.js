import { useState } from "react";
import { useAction } from "./useAction.js";
import { useFiles } from "./useFiles.js";

/**
 * The first half of an import. After `chooseFile` there is the `file` with the server's `preview`
 * of it, or else a `problem`. `attempt` tells one preview from the next.
 */
export function useFilePreview({ accepted, limitBytes, previewOf }) {
  const { pick } = useFiles();
  const [reading, setReading] = useState({ attempt: 0 });
  const show = (outcome) => setReading({ ...outcome, attempt: reading.attempt + 1 });

  const { run: chooseFile } = useAction(
    async () => {
      const file = await pick(accepted, limitBytes);
      if (file) show({ file, preview: await previewOf(file) });
    },
    ({ message }) => show({ problem: message }),
  );
  return { ...reading, chooseFile };
}
