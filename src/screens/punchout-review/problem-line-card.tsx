import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LineProblem, ReviewLine } from '@/api/generated';
import { useUpdatePunchoutLineMutation } from '@/api/punchout';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormIntegerField } from '@/components/ui/form-number-fields';
import { Notice } from '@/components/ui/notice';
import { MAX_QTY } from '@/constants/limits';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createIntegerSchema } from '@/lib/number-input';

import { ReviewLineHeading } from './review-line-heading';

interface ProblemLineCardProps {
  punchoutId: string;
  line: ReviewLine;
  problem: LineProblem;
}

/** A line that cannot be ordered as the supplier sent it. The user can correct its quantity. */
export function ProblemLineCard({ punchoutId, line, problem }: ProblemLineCardProps) {
  const { t } = useTranslation();
  const qtySheet = useDisclosure();
  const { mutate, isPending, error } = useUpdatePunchoutLineMutation(punchoutId, line.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ qty: createIntegerSchema(t, 1, MAX_QTY) })),
    defaultValues: { qty: '' },
  });

  return (
    <Card>
      <ReviewLineHeading line={line} />
      <Notice tone="warning" message={t(`punchout.review.problems.${problem}`, { maxQty: MAX_QTY })} />
      {problem !== 'unidentified' && (
        <Button variant="secondary" icon="edit" label={t('punchout.review.setQty')} onPress={qtySheet.open} />
      )}
      <ConfirmSheet
        isOpen={qtySheet.isOpen}
        onClose={qtySheet.close}
        title={t('punchout.review.setQty')}
        description={line.displayName}
        confirmLabel={t('common.save')}
        isPending={isPending}
        error={error}
        onConfirm={handleSubmit((values) => mutate(values))}
      >
        <FormIntegerField control={control} name="qty" label={t('punchout.review.qtyLabel')} />
      </ConfirmSheet>
    </Card>
  );
}
