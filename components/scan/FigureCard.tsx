import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { STANDINGS } from '@/catalog/collection/kinds';
import { leadingMediaId } from '@/catalog/item/items';
import type { FigureCard as Found } from '@/catalog/shopping/scanAnswer';
import type { Template } from '@/catalog/types';
import { SPACE } from '@/constants/theme';
import type { Figure } from '@/services/shopping/figures';

import { ItemSummary } from '../items/ItemSummary';
import { Button, Card, Column, Row, Text, useTint } from '../themed';
import { AddButtons } from './AddButtons';
import type { ScanActions } from './scanActions';

interface FigureCardProps {
  card: Found<Figure>;
  code: string;
  templates: Template[];
  actions: ScanActions;
}

const hasPicture = ({ item, template }: Figure) => leadingMediaId(item.values, template.fields);

export function FigureCard({ card, code, templates, actions }: FigureCardProps): ReactNode {
  const { kind, standing, entries } = card;
  const { fill } = useTint(STANDINGS[kind].tint);
  const leading = entries.filter(({ template }) => template.collection.kind === kind);
  const shown = leading.find(hasPicture) ?? leading[0]!;
  const { template, item } = shown;
  const places = uniq(leading.map((entry) => entry.template.collection.name));
  return (
    <Card testID="scan-card" padding={0} gap={SPACE.hair} overflow="hidden">
      <Row
        wrap
        backgroundColor={fill}
        paddingHorizontal={SPACE.inset}
        paddingVertical={SPACE.tight}
      >
        <Text bold large flexGrow={1} flexShrink={1}>
          {standing}
        </Text>
        <Text small numberOfLines={1} flexShrink={1}>{`In ${places.join(', ')}`}</Text>
      </Row>
      <ItemSummary
        values={item.values}
        fields={template.fields}
        files={item.files}
        onPress={() => actions.open(item)}
      />
      <Column paddingHorizontal={SPACE.inset} paddingBottom={kind === 'owned' ? 0 : SPACE.inset}>
        {kind === 'wishlist' && (
          <Button
            label="Got it"
            icon="bag-check"
            tone="confirm"
            onPress={() => actions.buy(shown)}
          />
        )}
        {(kind === 'sold' || kind === 'checklist') && (
          <AddButtons
            templates={templates}
            start={{ entryId: item.id, barcode: code }}
            actions={actions}
          />
        )}
      </Column>
    </Card>
  );
}
