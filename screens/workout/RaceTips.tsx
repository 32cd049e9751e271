import Droplets from 'lucide-react-native/icons/droplets';
import Footprints from 'lucide-react-native/icons/footprints';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { describeMinutes } from '@/constants/workout-text';
import type { Plan } from '@/types/plan';

const TIPS = [
  { key: 'routine', icon: Utensils },
  { key: 'start', icon: Footprints },
  { key: 'water', icon: Droplets },
] as const;

export function RaceTips({ plan: { prediction } }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('workout.race.title')}>
      {prediction && (
        <ListRow
          icon={Timer}
          title={t('workout.race.prediction', {
            min: describeMinutes(prediction.minS),
            max: describeMinutes(prediction.maxS),
          })}
        />
      )}
      {TIPS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`workout.race.tips.${key}.title`)}
          description={t(`workout.race.tips.${key}.text`)}
        />
      ))}
    </ListGroup>
  );
}
