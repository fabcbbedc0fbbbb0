/** @import { CreateOwnerRequest, Owner, OwnerSession } from "./generated/types" */

export const createAccountsApi = (http) => ({
  /** @type {(request: CreateOwnerRequest) => Promise<OwnerSession>} */
  signUp: (request) => http.post("/owners", request),
  /** @returns {Promise<OwnerSession>} */
  signIn: ({ email, password }) => http.post("/owner-sessions", { email, password }),
  signOut: () => http.delete("/session"),
  /** @returns {Promise<Owner>} */
  getProfile: () => http.get("/owner"),
  /** @returns {Promise<Owner>} */
  updateProfile: (changes) => http.patch("/owner", changes),
  changePassword: (passwords) => http.put("/owner/password", passwords),
  deleteAccount: (password) => http.post("/owner/deletion", { password }),
  requestPasswordReset: (email) => http.post("/password-resets", { email }),
  /** @returns {Promise<OwnerSession>} */
  confirmPasswordReset: (request) => http.post("/password-resets/confirmation", request),
});
