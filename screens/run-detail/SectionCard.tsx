import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/theme';

interface SectionCardProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function SectionCard({ title, note, children }: SectionCardProps): ReactElement {
  return (
    <Card shape="row">
      <Row isSpread isWrapping gap={spacing.xs}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        {note !== undefined && <AppText variant="micro">{note}</AppText>}
      </Row>
      {children}
    </Card>
  );
}
