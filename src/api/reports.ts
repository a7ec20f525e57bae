import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BreakdownDimension, FigureSelection, ReportScope } from '@/lib/report-figures';

import { readBody } from './client';
import type { DocumentRequest } from './documents';
import {
  type EmployeeReportPage,
  type EmployeeRow,
  exportConsolidatedReport,
  exportFigureCsv,
  exportFigurePdf,
  exportOverviewCsv,
  exportOverviewPdf,
  exportSiteReport,
  type ExportSiteReportData,
  type FigureRow,
  getReportOverview,
  type GetReportOverviewData,
  listConsolidatedReportRows,
  listFigureRows,
  listOverviewSites,
  listSiteReportRows,
  listSpendGroups,
  type OverviewResponse,
  type SiteSummary,
  type SpendGroup,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { queryClient } from './query-client';

const OVERVIEW_QUERY_KEY = ['reports', 'overview'];
// A report's duration is proportional to its sites and months.
const REPORT_TIMEOUT_MS = 60_000;

const EMPLOYEE_REPORTS = {
  site: { listRows: listSiteReportRows, exportPdf: exportSiteReport },
  consolidated: { listRows: listConsolidatedReportRows, exportPdf: exportConsolidatedReport },
};

export type EmployeeReportKind = keyof typeof EMPLOYEE_REPORTS;
type EmployeeReportFilters = ExportSiteReportData['query'];
type OverviewFilters = GetReportOverviewData['query'];
type FigureExportRequests = Record<'pdf' | 'csv', DocumentRequest>;

function createScopeParameters({ siteId, dateFrom, dateTo, currency }: ReportScope) {
  return { siteId, dateFrom, dateTo, currency };
}

function createFigureParameters({ figure, category, supplier, workOrder, ...scope }: FigureSelection) {
  return { path: { figure }, query: { ...createScopeParameters(scope), category, supplier, workOrder } };
}

/** The overview supplies the total above the rows of `query`, so both are refetched together. */
function addOverviewRefetch<Item>(query: PagedQuery<Item>): PagedQuery<Item> {
  return {
    ...query,
    refetch: () => {
      void queryClient.invalidateQueries({ queryKey: OVERVIEW_QUERY_KEY });
      return query.refetch();
    },
  };
}

export function useReportSitesQuery(): PagedQuery<SiteSummary> {
  return usePagedQuery({
    queryKey: ['reports', 'sites'],
    fetchPage: (cursor, signal) => listOverviewSites({ query: { cursor }, signal }),
  });
}

export function useOverviewQuery(filters: OverviewFilters): UseQueryResult<OverviewResponse> {
  return useQuery({
    queryKey: [...OVERVIEW_QUERY_KEY, filters],
    queryFn: ({ signal }) =>
      readBody(getReportOverview({ query: filters, signal, timeout: REPORT_TIMEOUT_MS })),
  });
}

export function createOverviewExportRequests(query: OverviewFilters): FigureExportRequests {
  return {
    pdf: (options) => exportOverviewPdf({ ...options, query }),
    csv: (options) => exportOverviewCsv({ ...options, query }),
  };
}

export function useSpendGroupsQuery(
  dimension: BreakdownDimension,
  scope: ReportScope,
): PagedQuery<SpendGroup> {
  const filters = createScopeParameters(scope);
  const groupsQuery = usePagedQuery({
    queryKey: ['reports', 'spend', dimension, filters],
    fetchPage: (cursor, signal) =>
      listSpendGroups({
        path: { dimension },
        query: { ...filters, cursor },
        signal,
        timeout: REPORT_TIMEOUT_MS,
      }),
  });
  return addOverviewRefetch(groupsQuery);
}

export function useFigureRowsQuery(selection: FigureSelection): PagedQuery<FigureRow> {
  const { path, query } = createFigureParameters(selection);
  const rowsQuery = usePagedQuery({
    queryKey: ['reports', 'figure', path.figure, query],
    fetchPage: (cursor, signal) =>
      listFigureRows({ path, query: { ...query, cursor }, signal, timeout: REPORT_TIMEOUT_MS }),
  });
  return addOverviewRefetch(rowsQuery);
}

export function createFigureExportRequests(selection: FigureSelection): FigureExportRequests {
  const parameters = createFigureParameters(selection);
  return {
    pdf: (options) => exportFigurePdf({ ...options, ...parameters }),
    csv: (options) => exportFigureCsv({ ...options, ...parameters }),
  };
}

export function useEmployeeReportQuery(
  kind: EmployeeReportKind,
  filters: EmployeeReportFilters,
): PagedQuery<EmployeeRow, EmployeeReportPage> {
  return usePagedQuery({
    queryKey: ['reports', 'employees', kind, filters],
    fetchPage: (cursor, signal) => EMPLOYEE_REPORTS[kind].listRows({ query: { ...filters, cursor }, signal }),
  });
}

export function createEmployeeReportRequest(
  kind: EmployeeReportKind,
  query: EmployeeReportFilters,
): DocumentRequest {
  return (options) => EMPLOYEE_REPORTS[kind].exportPdf({ ...options, query });
}
