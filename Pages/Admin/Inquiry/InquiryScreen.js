import { useWindowDimensions } from "react-native";
import { IconButton } from "../../../Components/Button.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Footer, Screen, ScrollingBody } from "../../../Components/Screen.js";
import { RAIL_WIDTH } from "../../../constants/theme.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { InquiryActions } from "./InquiryActions.js";
import { InquiryDetail } from "./InquiryDetail.js";

const TWO_COLUMNS_FROM = 700;

const useHasRoom = (takenWidth = 0) => useWindowDimensions().width - takenWidth >= TWO_COLUMNS_FROM;

/** An inquiry beside the inbox, on a wide screen. */
export function InquiryPane({ source, besideWidth, onOpen }) {
  const hasRoom = useHasRoom(RAIL_WIDTH + besideWidth);
  const close = <IconButton label="Close the inquiry" icon="close" onPress={onOpen} />;
  return (
    <>
      <ScrollingBody>
        {source.data ? (
          <InquiryDetail inquiry={source.data} hasRoom={hasRoom} action={close} onOpen={onOpen} />
        ) : (
          <Awaiting source={source} />
        )}
      </ScrollingBody>
      {source.data && (
        <Footer>
          <InquiryActions inquiry={source.data} onOpen={onOpen} />
        </Footer>
      )}
    </>
  );
}

export function InquiryScreen({ route, navigation }) {
  const { adminApi } = useServices();
  const source = useRemote(adminApi.inquiryQuery(route.params.id));
  const hasRoom = useHasRoom();
  const onOpen = (id) => navigation.setParams({ id });
  return (
    <Screen
      key={route.params.id}
      title="Inquiry"
      width="page"
      footer={source.data && <InquiryActions inquiry={source.data} onOpen={onOpen} />}
    >
      {source.data ? (
        <InquiryDetail inquiry={source.data} hasRoom={hasRoom} onOpen={onOpen} />
      ) : (
        <Awaiting source={source} />
      )}
    </Screen>
  );
}
