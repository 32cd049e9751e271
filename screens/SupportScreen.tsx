import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useIsPremium } from '@/hooks/use-records';
import { useSyncOnMount } from '@/hooks/use-sync-on-mount';
import { useDeviceStore } from '@/lib/stores/device-store';
import { useRecordStore } from '@/lib/stores/record-store';
import { usePendingTickets } from '@/lib/stores/ticket-delivery';

import { EmptyHint } from './premium/EmptyHint';
import { TicketCard } from './support/TicketCard';
import { TicketForm } from './support/TicketForm';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const sentTickets = useRecordStore((state) => state.records.ticket);
  const pendingTickets = usePendingTickets().filter(({ id }) => !sentTickets.has(id));
  const tickets = [...pendingTickets, ...sentTickets.values()].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  useSyncOnMount();

  return (
    <Screen header={<ScreenHeader title={t('support.title')} />}>
      {!isOnline && <Banner icon={WifiOff} message={t('support.offline')} />}
      <TicketForm />
      <ListGroup>
        <ListRow
          icon={Crown}
          title={t('support.priority.title')}
          description={t(isPremium ? 'support.priority.message' : 'support.priority.upsell')}
          onPress={isPremium ? undefined : () => router.navigate('/paywall')}
        />
      </ListGroup>
      <AppText role="heading" variant="label" style={styles.listTitle}>
        {t('support.list.title')}
      </AppText>
      {tickets.length === 0 && (
        <EmptyHint icon={MessageSquareText} message={t('support.list.empty')} />
      )}
      {tickets.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ listTitle: { marginTop: spacing.md } });
