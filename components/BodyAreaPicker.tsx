import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/constants/theme';
import { toggleItem } from '@/lib/domain/collections';
import { type BodyArea, bodyAreaSchema } from '@/types/profile';

import { ChoiceChip } from './ChoiceChip';
import { Row } from './Row';

interface BodyAreaPickerProps {
  selectedAreas: readonly BodyArea[];
  onChange: (selectedAreas: BodyArea[]) => void;
}

export function BodyAreaPicker({ selectedAreas, onChange }: BodyAreaPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.sm} isWrapping>
      {bodyAreaSchema.options.map((area) => (
        <ChoiceChip
          key={area}
          role="checkbox"
          label={t(`common.bodyAreas.${area}`)}
          isSelected={selectedAreas.includes(area)}
          onPress={() => {
            onChange(toggleItem(selectedAreas, area));
          }}
        />
      ))}
    </Row>
  );
}
