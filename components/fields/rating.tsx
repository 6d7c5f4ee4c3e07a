import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { MAX_STARS } from '@/catalog/fields/rating';
import { RADIUS, SPACE } from '@/constants/theme';
import { counted } from '@/utils/words';

import { Icon, IconButton, Row, Text, Touchable } from '../themed';
import type { DisplayProps, FieldViews, InputProps } from './types';

function Star({ isLit, size }: { isLit: boolean; size: number }): ReactNode {
  return (
    <Icon name={isLit ? 'star' : 'star-outline'} size={size} color={isLit ? 'progress' : 'quiet'} />
  );
}

function RatingInput({ field, value, onChange }: InputProps<'rating'>): ReactNode {
  return (
    // Seven targets need a little of the margins on the smallest phone.
    <Row wrap gap={0} marginHorizontal={-SPACE.tight}>
      <Row gap={0} role="radiogroup" aria-label={field.name}>
        {range(MAX_STARS + 1).map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={counted(stars, 'star')}
            aria-checked={value === stars}
            tone={stars === 0 && value === 0 ? 'confirm' : 'clear'}
            centered
            borderRadius={RADIUS.control}
            onPress={() => onChange(value === stars ? null : stars)}
          >
            {stars ? (
              <Star isLit={stars <= (value ?? 0)} size={26} />
            ) : (
              <Text quiet={value !== 0}>0</Text>
            )}
          </Touchable>
        ))}
      </Row>
      {value !== null && (
        <IconButton label={`Clear ${field.name}`} icon="close" onPress={() => onChange(null)} />
      )}
    </Row>
  );
}

function RatingDisplay({ value }: DisplayProps<'rating'>): ReactNode {
  return (
    <Row gap={2} role="img" aria-label={counted(value, 'star')}>
      {range(MAX_STARS).map((index) => (
        <Star key={index} isLit={index < value} size={20} />
      ))}
    </Row>
  );
}

export const rating: FieldViews<'rating'> = { Input: RatingInput, Display: RatingDisplay };
