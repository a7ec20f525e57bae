import type { LabelSheetFormat } from '@/api/generated';

export interface LabelSheet {
  format: LabelSheetFormat;
  paper: 'letter' | 'a4';
  averyCode: string;
  columnCount: number;
  labelCount: number;
}

export const LABEL_SHEETS: Record<LabelSheetFormat, LabelSheet> = {
  letter_30: { format: 'letter_30', paper: 'letter', averyCode: '5160', columnCount: 3, labelCount: 30 },
  letter_10: { format: 'letter_10', paper: 'letter', averyCode: '5163', columnCount: 2, labelCount: 10 },
  a4_21: { format: 'a4_21', paper: 'a4', averyCode: 'L7160', columnCount: 3, labelCount: 21 },
  a4_14: { format: 'a4_14', paper: 'a4', averyCode: 'L7163', columnCount: 2, labelCount: 14 },
};
