import type { TFunction } from 'i18next';

import type { FigureRow, ReportFigure } from '@/api/generated';
import type { Tone } from '@/components/ui/text';
import type { LocaleFormat } from '@/lib/locale-format';
import { roundAmount } from '@/lib/money';
import { formatDuration } from '@/lib/report-figures';
import { joinParts, preventWrapping } from '@/lib/text';

interface FigureRowText {
  title: string;
  value: string;
  valueTone?: Tone;
  details: string[];
}

/** Chooses which of a row's fields its card shows. The fields that `figure` does not have are null. */
export function describeFigureRow(
  t: TFunction,
  format: LocaleFormat,
  { figure, row, currency }: { figure: ReportFigure; row: FigureRow; currency: string },
): FigureRowText {
  const { formatMoney, formatNumber } = format;
  const formatDate = (isoDate: string) => preventWrapping(format.formatDate(isoDate));
  const title = row.description ?? row.refOrderNo ?? row.storeName;
  const amount = formatMoney(roundAmount(row.amount ?? '0'), currency);
  const qty = t('reports.row.qty', { qty: formatNumber(row.qty ?? 0) });
  const date = row.occurredAt && formatDate(row.occurredAt);
  const dueDate = row.dueDate && t('reports.row.due', { date: formatDate(row.dueDate) });
  const lateness = row.daysLate
    ? ({ value: t('reports.row.daysLate', { count: row.daysLate }), valueTone: 'danger' } as const)
    : ({ value: t('reports.row.onTime'), valueTone: 'success' } as const);

  switch (figure) {
    case 'spend':
    case 'savings':
      return {
        title,
        value: amount,
        details: [joinParts(qty, row.workOrderNo, date), joinParts(row.refOrderNo, row.storeName)],
      };
    case 'approval_time':
      return {
        title,
        value: formatDuration(t, format, row.approvalHours ?? 0),
        details: [joinParts(row.approverName, date), joinParts(row.workOrderNo, row.storeName)],
      };
    case 'on_time': {
      const receipt = row.receivedDate
        ? t('reports.row.received', { date: formatDate(row.receivedDate) })
        : t('reports.row.notReceived');
      return {
        title,
        ...lateness,
        details: [joinParts(row.supplierName, row.refOrderNo), joinParts(dueDate, receipt)],
      };
    }
    case 'late_orders':
      return {
        title,
        ...lateness,
        details: [
          joinParts(row.supplierName, row.requesterName),
          joinParts(dueDate, t('reports.row.outstandingAmount', { amount })),
        ],
      };
    case 'stock_value':
      return { title, value: amount, details: [joinParts(qty, row.sku), row.storeName] };
    case 'idle_stock': {
      const lastUse = row.lastUsedAt
        ? t('reports.row.lastUsed', { date: formatDate(row.lastUsedAt) })
        : t('reports.row.neverUsed');
      return { title, value: amount, details: [joinParts(qty, row.sku), joinParts(row.storeName, lastUse)] };
    }
  }
}
