import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { spacing } from '@/constants/theme';

import { useCompactLayout } from './use-compact-layout';

export interface HeroFigure {
  value: string;
  unit?: string;
  label: string;
  color?: string;
}

interface HeroCardProps {
  title: string;
  color: string;
  note?: string;
  /** Its label is read by screen readers and not drawn. */
  main: HeroFigure;
  side: HeroFigure | null;
  children?: ReactNode;
}

/** A long figure such as `1:05:00` is drawn smaller, so that the side figure still fits. */
function getMainVariant(
  { value, unit = '' }: HeroFigure,
  hasSide: boolean,
  isCompact: boolean,
): 'heroFigure' | 'largeFigure' | 'figure' {
  const characterCount = value.length + unit.length;
  if (isCompact) return hasSide && characterCount > 5 ? 'figure' : 'largeFigure';
  return hasSide && characterCount > 4 ? 'largeFigure' : 'heroFigure';
}

/** The card that is read at arm's length: one very large figure, and one beside it. */
export function HeroCard({
  title,
  color,
  note,
  main,
  side,
  children,
}: HeroCardProps): ReactElement {
  const isCompact = useCompactLayout();
  return (
    <Card accentColor={color} isTinted style={[styles.card, isCompact && styles.compactCard]}>
      <Row isSpread isWrapping gap={0}>
        <AppText role="heading" variant="captionStrong" color={color} style={styles.title}>
          {title}
        </AppText>
        {note !== undefined && <AppText variant="caption">{note}</AppText>}
      </Row>
      <Row isSpread gap={spacing.sm}>
        <View
          accessible
          role="timer"
          aria-label={`${main.label}: ${main.value} ${main.unit ?? ''}`.trim()}
        >
          <Figure
            value={main.value}
            unit={main.unit}
            color={main.color}
            variant={getMainVariant(main, side !== null, isCompact)}
          />
        </View>
        {side && (
          <View
            accessible
            role="group"
            aria-label={`${side.label}: ${side.value}`}
            style={styles.side}
          >
            <Figure
              value={side.value}
              color={side.color}
              variant={isCompact ? 'title' : 'largeTitle'}
            />
            <AppText variant="label" align="right" color={side.color}>
              {side.label}
            </AppText>
          </View>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  compactCard: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  title: { marginRight: spacing.sm, textTransform: 'uppercase', letterSpacing: 0.6 },
  side: { flexShrink: 1, alignItems: 'flex-end' },
});
