import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../Components/Button.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { LongList } from "../../../Components/LongList.js";
import { Awaiting } from "../../../Components/Remote.js";
import { SearchField } from "../../../Components/form/TextField.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useBackStep } from "../../../hooks/useBackStep.js";
import { useInbox } from "../../../hooks/useInbox.js";
import { useIsWide } from "../../../hooks/useIsWide.js";
import { useKept } from "../../../hooks/useKept.js";
import { InquiryPane } from "../Inquiry/InquiryScreen.js";
import { InboxRow, StatusTiles } from "./InboxParts.js";
import { Overview } from "./Overview.js";

const NO_ITEMS = [];

function NoInquiries({ inbox, isFiltered }) {
  if (!inbox.data) return <Awaiting source={inbox} />;
  return isFiltered ? (
    <EmptyState icon="magnify" title="No inquiries match" hint="Try another word or status." />
  ) : (
    <EmptyState
      icon="inbox-outline"
      title="No inquiries yet"
      hint="They show here the moment a guest sends one, and you get a mail too."
    />
  );
}

export function Inbox() {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { params } = useRoute();
  const isWide = useIsWide();
  const [status, setStatus] = useKept("status", "");
  const [query, setQuery] = useKept("query", "");
  const inbox = useInbox(status, query);

  const openId = isWide ? params?.inquiry : undefined;
  const open = useCallback(
    (id) =>
      isWide ? navigation.setParams({ inquiry: id }) : navigation.navigate("Inquiry", { id }),
    [isWide, navigation],
  );
  useBackStep(Boolean(openId), open);
  const renderRow = useCallback(
    (item) => <InboxRow item={item} isOpen={item.id === openId} onOpen={open} />,
    [open, openId],
  );

  const header = (
    <>
      {!openId && <Overview onOpen={open} />}
      {inbox.data && <StatusTiles counts={inbox.data.counts} value={status} onChange={setStatus} />}
      <SearchField label="Search inquiries" value={query} onChange={setQuery} />
    </>
  );

  return (
    <View style={styles.split}>
      <View style={openId ? styles.beside : styles.fill}>
        <LongList
          width="page"
          items={inbox.data?.items ?? NO_ITEMS}
          renderItem={renderRow}
          topKey={Boolean(openId)}
          header={header}
          empty={<NoInquiries inbox={inbox} isFiltered={Boolean(status || query)} />}
          footer={
            inbox.loadMore && <Button kind="outline" label="Show more" onPress={inbox.loadMore} />
          }
          onEndReached={inbox.loadMore}
        />
      </View>
      {openId && (
        <View style={styles.fill}>
          <InquiryPane key={openId} id={openId} onOpen={open} />
        </View>
      )}
    </View>
  );
}

const stylesFor = ({ color, width }) =>
  StyleSheet.create({
    split: {
      flex: 1,
      flexDirection: "row",
      width: "100%",
      maxWidth: width.page,
      alignSelf: "center",
    },
    fill: { flex: 1 },
    beside: { width: 390, borderRightWidth: 1, borderColor: color.rule },
  });
