import { usePagedQuery, useSessionMutation, useSessionQuery } from "./sessionQueries";

export const useBalances = () => useSessionQuery(["balances"], (api) => api.ledger.listBalances());

export const useBalance = (cleanerId) =>
  useSessionQuery(["balance", cleanerId], (api) => api.ledger.getBalance(cleanerId));

export const useLedger = (cleanerId) =>
  usePagedQuery(["ledger", cleanerId], (api, cursor) => api.ledger.listEntries(cleanerId, cursor));

export const useCreatePayment = () =>
  useSessionMutation(["payments"], (api, payment) => api.ledger.createPayment(payment));

export const useCreateExtraFee = () =>
  useSessionMutation(["extra_fees"], (api, fee) => api.ledger.createExtraFee(fee));

export const useVoidEntry = () =>
  useSessionMutation(["payments", "extra_fees"], (api, { id, kind }) =>
    kind === "payment" ? api.ledger.voidPayment(id) : api.ledger.voidExtraFee(id),
  );

export const usePendingPurchases = () =>
  useSessionQuery(["pendingPurchases"], (api) => api.ledger.listPendingPurchases());

export const usePurchase = (id) =>
  useSessionQuery(["purchase", id], (api) => api.ledger.getPurchase(id));

export const useReviewPurchase = () =>
  useSessionMutation(["purchases"], (api, request) => api.ledger.reviewPurchase(request));
