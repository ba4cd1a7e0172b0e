import { Button } from "../../Components/Button.js";
import { AwaitingScreen } from "../../Components/Remote.js";
import { Frame } from "../../Components/Screen.js";
import { PdfView } from "../../Components/pdf/PdfView.js";
import { useServices } from "../../context/AppContext.js";
import { useFiles } from "../../hooks/useFiles.js";
import { useRemote } from "../../hooks/useRemote.js";

// A document's file never changes, and is let go as soon as its screen closes.
const ONCE = { staleTime: "static", gcTime: 0 };

export function DocumentScreen({ route }) {
  const { accountApi } = useServices();
  const { shareLabel, sharePdf } = useFiles();
  const { id } = route.params;
  const document = useRemote(["me", "document", id], () => accountApi.document(id), ONCE);
  if (!document.data) return <AwaitingScreen title="Document" source={document} />;

  const { title, bytes } = document.data;
  return (
    <Frame
      title={title}
      action={<Button kind="quiet" label={shareLabel} onPress={() => sharePdf(title, bytes)} />}
    >
      <PdfView bytes={bytes} />
    </Frame>
  );
}
