import { useState, type ReactNode } from 'react';

import { STANDINGS } from '@/catalog/collection/kinds';
import { describeSetAside } from '@/catalog/finding/search';
import { standingOf } from '@/catalog/shopping/scanAnswer';
import { SPACE } from '@/constants/theme';
import { useNameFindings } from '@/hooks/useShopping';
import type { Figure } from '@/services/shopping/figures';
import { thousands } from '@/utils/words';

import { ItemSummary } from '../items/ItemSummary';
import { Sheet } from '../overlay';
import { Problem } from '../Problem';
import { Column, Text, TextField } from '../themed';

interface NameSearchProps {
  title: string;
  onClose(figure?: Figure): void;
}

/** It stands over the camera, so that the next box is one tap away. */
export function NameSearchSheet({ title, onClose }: NameSearchProps): ReactNode {
  const [search, setSearch] = useState('');
  const { data, error, isPlaceholderData } = useNameFindings(search);
  const unshown = data ? data.count - data.figures.length : 0;
  return (
    <Sheet
      title={title}
      isTall
      closeLabel="Cancel"
      onClose={() => onClose()}
      header={
        <TextField
          autoFocus
          label="Name, series or number"
          placeholder="Name, series or number"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setSearch}
        />
      }
    >
      <Problem error={error} />
      {data && data.setAside.length > 0 && (
        <Text small quiet>
          {describeSetAside(data.setAside)}
        </Text>
      )}
      <Column marginHorizontal={-SPACE.inset}>
        {data?.figures.map((figure) => (
          <ItemSummary
            key={figure.item.id}
            testID="item-row"
            values={figure.item.values}
            fields={figure.template.fields}
            files={figure.item.files}
            badge={{ ...STANDINGS[figure.template.collection.kind], label: standingOf([figure]) }}
            onPress={() => onClose(figure)}
          />
        ))}
      </Column>
      {search.trim() !== '' && data?.count === 0 && !isPlaceholderData && (
        <Text quiet>Nothing like it in any collection.</Text>
      )}
      {unshown > 0 && (
        <Text small quiet>{`${thousands(unshown)} more. Type more to find them.`}</Text>
      )}
    </Sheet>
  );
}
