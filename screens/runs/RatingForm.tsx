import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { BodyAreaPicker } from '@/components/BodyAreaPicker';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { BodyArea } from '@/types/profile';
import type { RunRating } from '@/types/run';

import { RatingScale } from './RatingScale';

function PainField(props: {
  painAreas: readonly BodyArea[];
  onChange: (painAreas: BodyArea[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const areaNames = props.painAreas.map((area) => t(`common.bodyAreas.${area}`)).join(', ');
  return (
    <Card shape="row" style={[styles.painCard, isExpanded && styles.expandedPainCard]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.painToggle}
      >
        <HeartPulse size={20} color={colors.accent} />
        <AppText numberOfLines={1} style={styles.painLabel}>
          {t('runs.rating.painQuestion')}{' '}
          <AppText variant="caption">{areaNames || t('common.optional')}</AppText>
        </AppText>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <View style={styles.painOptions}>
          <BodyAreaPicker selectedAreas={props.painAreas} onChange={props.onChange} />
        </View>
      )}
    </Card>
  );
}

interface RatingFormProps {
  rating: RunRating;
  onChange: (rating: RunRating) => void;
}

export function RatingForm({ rating, onChange }: RatingFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RatingScale
        question={t('runs.rating.effortQuestion')}
        descriptions={t('runs.rating.effortLevels', { returnObjects: true })}
        rangeHint={t('runs.rating.effortRange')}
        value={rating.rpe}
        getOptionLabel={(value, description) =>
          t('runs.rating.effortOption', { value, description })
        }
        onChange={(rpe) => onChange({ ...rating, rpe })}
      />
      <RatingScale
        question={t('runs.rating.fatigueQuestion')}
        descriptions={t('runs.rating.fatigueLevels', { returnObjects: true })}
        rangeHint={t('runs.rating.fatigueRange')}
        value={rating.fatigue}
        getOptionLabel={(value, description) =>
          t('runs.rating.fatigueOption', { value, description })
        }
        onChange={(fatigue) => onChange({ ...rating, fatigue })}
      />
      <PainField
        painAreas={rating.painAreas}
        onChange={(painAreas) => onChange({ ...rating, painAreas })}
      />
      {rating.painAreas.includes('chest') && (
        <Banner
          icon={TriangleAlert}
          color={colors.error}
          title={t('runs.rating.chestPainTitle')}
          message={t('runs.rating.chestPainMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  painCard: { gap: 0, padding: 0 },
  expandedPainCard: { backgroundColor: colors.background },
  painToggle: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  painLabel: { flex: 1 },
  painOptions: { padding: spacing.lg, paddingTop: 0 },
});
