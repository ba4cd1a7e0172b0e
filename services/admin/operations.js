export const operationsCalls = ({ write }) => ({
  resendMail: (id) => write("post", `/mail/${id}/resend`),
  dismissMail: (id) => write("delete", `/mail/${id}`),
});
