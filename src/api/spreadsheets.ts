/** The download requests for exports, import templates and refused rows. */
import type { DocumentRequest } from './documents';
import {
  downloadImportTemplate,
  downloadRefusedRows,
  exportItems,
  exportOrderLines,
  exportStock,
  type ImportKind,
  type SpreadsheetFormat,
} from './generated';

type SpreadsheetRequests = Record<SpreadsheetFormat, DocumentRequest>;

function createRequests(createRequest: (format: SpreadsheetFormat) => DocumentRequest): SpreadsheetRequests {
  return { xlsx: createRequest('xlsx'), csv: createRequest('csv') };
}

export function createItemExportRequests(currency: string): SpreadsheetRequests {
  return createRequests((format) => (options) => exportItems({ ...options, query: { format, currency } }));
}

export function createStockExportRequests(storeId?: string): SpreadsheetRequests {
  return createRequests((format) => (options) => exportStock({ ...options, query: { format, storeId } }));
}

export function createOrderLineExportRequests(
  dateFrom: string | null,
  dateTo: string | null,
): SpreadsheetRequests {
  return createRequests(
    (format) => (options) => exportOrderLines({ ...options, query: { format, dateFrom, dateTo } }),
  );
}

export function createTemplateRequests(kind: ImportKind): SpreadsheetRequests {
  return createRequests(
    (format) => (options) => downloadImportTemplate({ ...options, path: { kind }, query: { format } }),
  );
}

export function createRefusedRowRequests(importId: string): SpreadsheetRequests {
  return createRequests(
    (format) => (options) =>
      downloadRefusedRows({ ...options, path: { import_id: importId }, query: { format } }),
  );
}
