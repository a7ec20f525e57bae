import type { ComponentProps } from 'react';

import { SplitRow } from '@/components/ui/detail-row';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';

export function QuantityRow({
  label,
  ...stepperProps
}: { label: string } & ComponentProps<typeof QuantityStepper>) {
  return (
    <SplitRow>
      <Text variant="strong">{label}</Text>
      <QuantityStepper {...stepperProps} className="min-h-[54px] min-w-40 rounded-control px-2" />
    </SplitRow>
  );
}
