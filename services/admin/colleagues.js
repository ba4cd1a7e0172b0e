export const colleagueCalls = ({ query, write }) => ({
  colleaguesQuery: () => query("/colleagues"),
  addColleague: (email) => write("post", "/colleagues", { email }),
  removeColleague: (email) => write("post", "/colleagues/remove", { email }),
});
