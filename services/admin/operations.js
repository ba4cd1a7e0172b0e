export const operationsCalls = ({ query, write }) => ({
  backupsQuery: () => query("/backups"),
  resendMail: (id) => write("post", `/mail/${id}/resend`),
  dismissMail: (id) => write("delete", `/mail/${id}`),
});
