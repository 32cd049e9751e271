import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { StateView } from '@/components/StateView';
import { colors } from '@/constants/theme';

import { MessageCard } from '../home/MessageCard';

const STATUSES = {
  noPlan: { icon: Target, href: '/plan-creation/generating' },
  draft: { icon: ClipboardList, href: '/plan-creation/overview' },
  replacementDraft: { icon: ClipboardList, href: '/plan-creation/overview' },
  finished: { icon: Trophy, href: '/plan-completion' },
} as const;

interface PlanStatusProps {
  status: keyof typeof STATUSES;
}

/** Fills a tab that has no plan under way, and leads to the next step. */
export function PlanStatusView({ status }: PlanStatusProps): ReactElement {
  const { t } = useTranslation();
  const { icon, href } = STATUSES[status];
  return (
    <StateView icon={icon} title={t(`home.${status}.title`)} message={t(`home.${status}.message`)}>
      <Button label={t(`home.${status}.action`)} onPress={() => router.navigate(href)} />
    </StateView>
  );
}

/** The same message as a card among other content. */
export function PlanStatusCard({ status }: PlanStatusProps): ReactElement {
  const { t } = useTranslation();
  const { icon, href } = STATUSES[status];
  return (
    <MessageCard
      icon={icon}
      color={colors.accent}
      title={t(`home.${status}.title`)}
      message={t(`home.${status}.message`)}
    >
      <Button
        isCompact
        variant="light"
        label={t(`home.${status}.action`)}
        onPress={() => router.navigate(href)}
      />
    </MessageCard>
  );
}
