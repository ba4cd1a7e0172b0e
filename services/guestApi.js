import { download } from "./transfers.js";

const withKey = (planKey) => ({ headers: { "X-Plan-Key": planKey } });

export const createGuestApi = (http) => ({
  catalog: (name) => http.get(`/${name}`),

  availabilityQuery: (event, planKey) => ({
    queryKey: ["availability", event, planKey],
    queryFn: () => http.get("/availability", { params: event, ...withKey(planKey) }),
  }),

  // The street stays on the device until an inquiry is sent.
  checkAddress: ({ zip, state }) => http.post("/address-check", { address: { zip, state } }),

  sendInquiry: (inquiry) => http.post("/inquiries", inquiry),

  /** `action` is messages, accept or withdraw. */
  act: (action, { inquiryId, ...body }, planKey) =>
    http.post(`/inquiries/${inquiryId}/${action}`, body, withKey(planKey)),

  makeLink: ({ inquiryId, planKey }, canAct) =>
    http.post(`/inquiries/${inquiryId}/links`, { canAct }, withKey(planKey)),

  endLinks: ({ inquiryId, planKey }) =>
    http.delete(`/inquiries/${inquiryId}/links`, withKey(planKey)),

  proposalFileQuery: ({ id, fileUrl }, planKey) => ({
    queryKey: ["proposalFile", id],
    queryFn: () => download(http, { url: fileUrl.replace(/^\/api/, ""), ...withKey(planKey) }),
  }),

  /** Each key's deal with its `inquiries`, or null for a key that the server doesn't know. */
  async deals(planKeys) {
    const { deals, histories } = await http.post("/inquiries/follow", { planKeys });
    return deals.map((deal, at) => deal && { ...deal, inquiries: histories[at] });
  },
});
