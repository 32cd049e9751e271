import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FadeIn } from '@/components/FadeIn';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/constants/theme';

interface ExpandableCardProps {
  /** Laid out in a row, before the chevron. */
  header: ReactNode;
  isInitiallyExpanded?: boolean;
  accentColor?: string;
  children: ReactNode;
}

export function ExpandableCard({
  header,
  isInitiallyExpanded = false,
  accentColor,
  children,
}: ExpandableCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Card shape="row" accentColor={accentColor} style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {header}
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <FadeIn offsetY={-spacing.sm} style={styles.content}>
          {children}
        </FadeIn>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
