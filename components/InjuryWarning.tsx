import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasInjury, needsDoctorReferral } from '@/lib/domain/plan/health-conditions';
import type { Plan } from '@/types/plan';

import { Banner } from './Banner';

/** Renders nothing for a plan that was built without an injury. */
export function InjuryWarning({ plan: { profile } }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  if (!hasInjury(profile)) return null;
  const areas = profile.injuries
    .filter((area) => area !== 'other')
    .map((area) => t(`common.bodyAreas.${area}`))
    .map((name) => name.charAt(0).toLowerCase() + name.slice(1))
    .join(', ');
  return (
    <Banner
      icon={TriangleAlert}
      title={
        areas === ''
          ? t('planCreation.injuryWarning.title')
          : t('planCreation.injuryWarning.titleWithAreas', { areas })
      }
      message={
        needsDoctorReferral(profile)
          ? t('planCreation.injuryWarning.doctorMessage')
          : t('planCreation.injuryWarning.message')
      }
    />
  );
}
