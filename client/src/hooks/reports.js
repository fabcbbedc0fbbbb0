import { usePagedQuery, useSessionMutation, useSessionQuery } from "./sessionQueries";

/** Without `houseId`, those of every house. */
export const useReports = (houseId) =>
  usePagedQuery(["reports", houseId], (api, cursor) => api.reports.listReports(houseId, cursor));

export const useReport = (id) =>
  useSessionQuery(["report", id], (api) => api.reports.getReport(id));

export const useUpdateReport = (id) =>
  useSessionMutation(
    ["reports", "notifications"],
    (api, changes) => api.reports.updateReport(id, changes),
    {
      key: ["report", id],
      updateData: (report, changes) => ({ ...report, ...changes }),
    },
  );

/** "static" keeps the summary that the cleaner is reading from being replaced by a refetch. */
export const useReportSummary = (answers) =>
  useSessionQuery(["reportSummary", answers], (api) => api.reports.summarizeReport(answers), {
    staleTime: "static",
    gcTime: 0,
  });

export const useClaimKit = (reportId) =>
  useSessionQuery(["claimKit", reportId], (api) => api.reports.getClaimKit(reportId));
