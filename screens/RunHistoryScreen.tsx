import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PersonalRecordsGrid } from '@/components/PersonalRecordsCard';
import { Row } from '@/components/Row';
import { Screen, useTabBarClearance } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { colors, spacing } from '@/constants/theme';
import { groupRunsByWeek, sumMonth } from '@/lib/domain/runs/history';
import { getPersonalRecords } from '@/lib/domain/runs/personal-records';
import { useDeviceStore } from '@/lib/stores/device-store';
import { useRecordStore } from '@/lib/stores/record-store';

import { MonthTotalsCard, WeekHeader } from './run-history/HistoryHeaders';
import { RunRow } from './run-history/RunRow';

function openManualLog(): void {
  router.navigate('/run/manual');
}

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('runs.history.title')} />}>
      <StateView
        icon={Route}
        title={t('runs.history.emptyTitle')}
        message={t('runs.history.emptyMessage')}
      >
        <Button
          label={t('runs.history.startFreeRun')}
          icon={Play}
          isIconFilled
          onPress={() => router.navigate('/run/live')}
        />
        <Button label={t('runs.manual.title')} variant="ghost" onPress={openManualLog} />
      </StateView>
    </Screen>
  );
}

export function RunHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const tabBarClearance = useTabBarClearance();
  const today = useDeviceStore((state) => state.today);
  const runs = useRecordStore((state) => state.records.run);
  const [areRecordsVisible, setAreRecordsVisible] = useState(false);
  const records = useMemo(() => getPersonalRecords(runs.values()), [runs]);
  const monthTotals = useMemo(() => sumMonth(runs.values(), today), [runs, today]);
  const sections = useMemo(
    () =>
      groupRunsByWeek(runs.values()).map((week) => ({
        key: week.startDate,
        data: week.runs,
        week,
      })),
    [runs],
  );
  if (runs.size === 0) return <EmptyHistory />;

  const actions = (
    <Row gap={spacing.sm}>
      <IconButton
        icon={Trophy}
        color={colors.accent}
        label={t('runs.records.title')}
        onPress={() => setAreRecordsVisible(true)}
      />
      <IconButton icon={Plus} label={t('runs.manual.title')} onPress={openManualLog} />
    </Row>
  );
  return (
    <Screen
      isTab
      isScrollable={false}
      header={<TabHeader title={t('runs.history.title')} trailing={actions} />}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        showsVerticalScrollIndicator={false}
        initialNumToRender={14}
        contentContainerStyle={[styles.list, { paddingBottom: tabBarClearance }]}
        ListHeaderComponent={<MonthTotalsCard totals={monthTotals} today={today} />}
        renderSectionHeader={({ section }) => <WeekHeader week={section.week} today={today} />}
        renderItem={({ item }) => (
          <RunRow run={item} hasRecord={records.some((record) => record.run.id === item.id)} />
        )}
      />
      <BottomSheet
        isVisible={areRecordsVisible}
        title={t('runs.records.title')}
        message={t('runs.records.explanation')}
        onClose={() => setAreRecordsVisible(false)}
      >
        <PersonalRecordsGrid
          records={records}
          onOpenRun={(runId) => {
            setAreRecordsVisible(false);
            router.navigate(`/run/${runId}`);
          }}
        />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
