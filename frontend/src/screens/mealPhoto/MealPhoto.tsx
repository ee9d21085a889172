import type { ReactElement } from 'react';

import { Column } from '@/components/layout/Flex';

import { AttachedPhoto } from './AttachedPhoto';
import { InflammatoryEstimate } from './InflammatoryEstimate';

interface MealPhotoProps {
  photoUri?: string;
  inflammatoryScore?: number;
  onRemove(): void;
}

export function MealPhoto({ photoUri, inflammatoryScore, onRemove }: MealPhotoProps): ReactElement {
  const isAnalysed = inflammatoryScore !== undefined;
  return (
    <Column gap="sm">
      {!!photoUri && (
        <AttachedPhoto photoUri={photoUri} isAnalysed={isAnalysed} onRemove={onRemove} />
      )}
      {isAnalysed && <InflammatoryEstimate score={inflammatoryScore} />}
    </Column>
  );
}
