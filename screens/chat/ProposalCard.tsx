import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { colors } from '@/constants/theme';
import { WORKOUT_APPEARANCE } from '@/constants/workout-appearance';
import { describeChangeCheck } from '@/constants/workout-change-text';
import { getWorkoutTitle } from '@/constants/workout-text';
import { usePlanState } from '@/hooks/use-plan-state';
import { formatDate } from '@/lib/domain/format-date';
import { checkWorkoutChange } from '@/lib/domain/plan-changes/workout-change';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import { applyProposal } from '@/lib/stores/chat-actions';
import type { ChatMessage, ChatProposal } from '@/types/chat';
import type { CalendarDate } from '@/types/primitives';

import { MAX_BUBBLE_WIDTH } from './ChatBubble';

interface ProposalCardProps {
  reply: ChatMessage;
  proposal: ChatProposal;
}

/** Checked against the plan as it is now, which may have changed since the proposal. */
function ProposalActions({ reply, proposal }: ProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const check = checkWorkoutChange(proposal.change, usePlanState());
  if (check.verdict === 'refusal') {
    return <AppText variant="caption">{describeChangeCheck(check)}</AppText>;
  }
  const hasWarning = check.verdict === 'warning';
  return (
    <>
      {hasWarning && (
        <AppText variant="caption" color={colors.warning}>
          {describeChangeCheck(check)}
        </AppText>
      )}
      <Button
        label={t(hasWarning ? 'chat.proposal.applyAnyway' : 'chat.proposal.apply')}
        variant={hasWarning ? 'secondary' : 'primary'}
        isCompact
        onPress={() => applyProposal(reply, proposal)}
      />
    </>
  );
}

export function ProposalCard({ reply, proposal }: ProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const { change, workout, isApplied } = proposal;
  const { icon, color } = WORKOUT_APPEARANCE[getWorkoutCategory(workout)];
  const workoutName = getWorkoutTitle(workout).toLowerCase();
  const describeDay = (date: CalendarDate): string =>
    t('chat.proposal.day', { weekday: formatDate(date, 'weekday'), day: formatDate(date, 'day') });
  const dates = {
    from: describeDay(workout.date),
    to: describeDay(change.kind === 'move' ? change.date : workout.date),
  };
  return (
    <Card shape="row" accentColor={isApplied ? undefined : colors.accent} style={styles.card}>
      <Row>
        <IconDisc icon={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {t(`chat.proposal.titles.${change.kind}`, { workout: workoutName })}
          </AppText>
          <AppText variant="caption">{t(`chat.proposal.details.${change.kind}`, dates)}</AppText>
        </View>
      </Row>
      {isApplied ? (
        <Row isSpread isWrapping>
          <Chip icon={Check} color={colors.success} label={t('chat.proposal.applied')} />
          <Button
            label={t('chat.proposal.openWorkout')}
            variant="secondary"
            isCompact
            onPress={() => router.navigate(`/workout/${workout.id}`)}
          />
        </Row>
      ) : (
        <ProposalActions reply={reply} proposal={proposal} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: MAX_BUBBLE_WIDTH }, text: { flex: 1 } });
