import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { showErrorToast } from '@/components/toast';
import { colors, spacing } from '@/constants/theme';
import { toCalendarDate } from '@/lib/domain/calendar';
import { hasErrorCode } from '@/lib/domain/errors';
import { formatDate } from '@/lib/domain/format-date';
import { useDeviceStore } from '@/lib/stores/device-store';
import { deliverTickets } from '@/lib/stores/ticket-delivery';
import { SupportReply } from '@/screens/premium/SupportReply';
import { DAILY_TICKET_LIMIT } from '@/types/functions/premium';
import type { PendingTicket, SupportTicket } from '@/types/premium';

const STATUS_APPEARANCE = {
  pending: { icon: Clock, color: colors.warning },
  open: { icon: Hourglass, color: colors.long },
  answered: { icon: MessageSquareText, color: colors.success },
  closed: { icon: CircleCheck, color: colors.textSecondary },
};

function PendingActions(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);

  const handleSend = (): Promise<void> =>
    deliverTickets().catch((error: unknown) => {
      if (!hasErrorCode(error, 'resource-exhausted')) throw error;
      showErrorToast(t('support.list.limitReached', { limit: DAILY_TICKET_LIMIT }));
    });

  return (
    <>
      <AppText variant="caption">{t('support.list.pendingHint')}</AppText>
      {isOnline && (
        <Button
          label={t('support.list.sendNow')}
          variant="secondary"
          isCompact
          onPress={handleSend}
        />
      )}
    </>
  );
}

export function TicketCard({ ticket }: { ticket: SupportTicket | PendingTicket }): ReactElement {
  const { t } = useTranslation();
  const sentTicket = 'status' in ticket ? ticket : null;
  const status = sentTicket?.status ?? 'pending';
  return (
    <Card shape="row">
      <Row isSpread>
        <Chip {...STATUS_APPEARANCE[status]} label={t(`support.statuses.${status}`)} />
        <Row gap={spacing.sm}>
          {sentTicket?.priority === 'high' && (
            <Row accessible role="img" aria-label={t('support.priority.label')}>
              <Crown size={14} color={colors.accent} />
            </Row>
          )}
          <AppText variant="caption">
            {formatDate(toCalendarDate(Date.parse(ticket.createdAt)), 'dayMonth')}
          </AppText>
        </Row>
      </Row>
      <AppText selectable>{ticket.text}</AppText>
      {sentTicket?.reply && <SupportReply text={sentTicket.reply} />}
      {!sentTicket && <PendingActions />}
    </Card>
  );
}
