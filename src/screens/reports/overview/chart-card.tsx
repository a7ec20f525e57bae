import type { PropsWithChildren } from 'react';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

interface ChartCardProps {
  title: string;
  /** The sentence that states the chart's point. */
  summary: string;
}

export function ChartCard({ title, summary, children }: PropsWithChildren<ChartCardProps>) {
  return (
    <Card role="group" aria-label={title} className="gap-0 pb-2">
      <Text role="heading" variant="strong" className="text-lg">
        {title}
      </Text>
      <Text variant="caption" className="mb-1">
        {summary}
      </Text>
      {children}
    </Card>
  );
}
