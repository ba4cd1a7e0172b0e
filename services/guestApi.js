import { noReply } from "../config/httpClient.js";

export const createGuestApi = (http) => ({
  /** `name` is menu, packages, partners or settings. */
  catalog: (name) => http.get(`/${name}`),

  availabilityQuery: (event, planKey) => ({
    queryKey: ["availability", event, planKey],
    queryFn: () => http.get("/availability", { params: event, headers: { "X-Plan-Key": planKey } }),
  }),

  // The street stays on the device until an inquiry is sent.
  checkAddress: ({ zip, state }) => http.post("/address-check", { address: { zip, state } }),

  async sendInquiry(inquiry) {
    const receipt = await http.post("/inquiries", inquiry);
    if (!receipt?.id) throw noReply();
    return receipt;
  },

  histories: async (planKeys) => (await http.post("/inquiries/follow", { planKeys })).histories,
});
