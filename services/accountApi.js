import { download } from "./transfers.js";

export const createAccountApi = (http) => ({
  requestCode: (email) => http.post("/auth/request-code", { email }),
  verify: (email, code) => http.post("/auth/verify", { email, code }),
  signOut: (token, everywhere) =>
    http.post("/auth/sign-out", { everywhere }, { headers: { Authorization: `Bearer ${token}` } }),
  me: () => http.get("/me"),
  remove: () => http.delete("/me"),
  sessions: () => http.get("/me/sessions"),
  events: () => http.get("/me/events"),
  documents: () => http.get("/me/documents"),

  async document(id) {
    const [document, bytes] = await Promise.all([
      http.get(`/documents/${id}`),
      download(http, { url: `/documents/${id}/file` }),
    ]);
    return { ...document, bytes };
  },
});
