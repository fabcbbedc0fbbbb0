/** @import { Balance, LedgerEntry, Purchase } from "./generated/types" */

export const createLedgerApi = (http) => ({
  /** @returns {Promise<{items: Balance[]}>} */
  listBalances: () => http.get("/balances"),
  /** @returns {Promise<Balance>} */
  getBalance: (cleanerId) => http.get(`/cleaners/${cleanerId}/balance`),
  /** @returns {Promise<{items: LedgerEntry[], nextCursor: string | null}>} */
  listEntries: (cleanerId, cursor) => http.get(`/cleaners/${cleanerId}/ledger`, { cursor }),
  createPayment: ({ cleanerId, ...payment }) =>
    http.post(`/cleaners/${cleanerId}/payments`, payment),
  createExtraFee: ({ cleanerId, ...fee }) => http.post(`/cleaners/${cleanerId}/extra-fees`, fee),
  voidPayment: (id) => http.post(`/payments/${id}/void`),
  voidExtraFee: (id) => http.post(`/extra-fees/${id}/void`),
  /** @returns {Promise<{items: Purchase[]}>} */
  listPendingPurchases: () => http.get("/purchases", { status: "pending" }),
  /** @returns {Promise<Purchase>} */
  getPurchase: (id) => http.get(`/purchases/${id}`),
  reviewPurchase: ({ id, status }) => http.put(`/purchases/${id}/status`, { status }),
});
