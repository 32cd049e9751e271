import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/theme';

export function CardHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row isSpread isWrapping gap={spacing.xs}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </Row>
  );
}
