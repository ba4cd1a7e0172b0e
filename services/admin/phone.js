import { inquiryPath } from "./requests.js";

export const phoneCalls = ({ query, write }) => ({
  /** With an inquiry's id, that deal's own time doesn't count. */
  availabilityQuery: (id, event) =>
    query(id ? inquiryPath(id, "/availability") : "/availability", event),
  takeInquiry: (call) => write("post", "/inquiries", call),
});
