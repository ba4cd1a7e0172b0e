export const calendarCalls = ({ query, write }) => ({
  calendarFeedQuery: () => query("/calendar-feed"),
  replaceCalendarFeed: () => write("post", "/calendar-feed"),
});
