import { Button } from "../../Components/Button.js";
import { AwaitingScreen } from "../../Components/Remote.js";
import { Frame } from "../../Components/Screen.js";
import { PdfView } from "../../Components/pdf/PdfView.js";
import { useServices } from "../../context/AppContext.js";
import { useFiles } from "../../hooks/useFiles.js";
import { useRemoteOnce } from "../../hooks/useRemote.js";

export function DocumentFrame({ title, bytes }) {
  const { shareLabel, sharePdf } = useFiles();
  return (
    <Frame
      title={title}
      action={<Button kind="quiet" label={shareLabel} onPress={() => sharePdf(title, bytes)} />}
    >
      <PdfView bytes={bytes} />
    </Frame>
  );
}

export function DocumentScreen({ route }) {
  const { accountApi } = useServices();
  const document = useRemoteOnce(accountApi.documentQuery(route.params.id));
  if (!document.data) return <AwaitingScreen title="Document" source={document} />;
  return <DocumentFrame {...document.data} />;
}
