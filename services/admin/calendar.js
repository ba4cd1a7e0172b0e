export const calendarCalls = ({ ask, query, write }) => ({
  calendarFeedQuery: () => query("/calendar-feed"),
  replaceCalendarFeed: () => write("post", "/calendar-feed"),
  previewCalendar: (file) => ask("/windows/preview", { file }),
  importCalendar: (file, ids) => write("post", "/windows/import", { file, only: ids.join() }),
});
