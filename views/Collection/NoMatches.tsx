import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Template } from '@/catalog/types';
import { FLOATING_CLEARANCE } from '@/components/FloatingButton';
import { Button, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useNearSpelling } from '@/hooks/useSearching';

const styles = StyleSheet.create({
  body: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    gap: SPACE.tight,
    padding: SPACE.section,
    paddingBottom: FLOATING_CLEARANCE,
  },
});

interface NoMatchesProps {
  /** Empty where it is not the search that finds nothing. */
  search: string;
  searched: Template[];
  help: string;
  /** Where else the search has matches. */
  elsewhere?: ReactNode;
  onRespell(search: string): void;
  /** Left out where no collection has a title to fill in. */
  onAdd?(title: string): void;
  children?: ReactNode;
}

/** Stands at the top, where the keyboard leaves it in view. */
export function NoMatches({
  search,
  searched,
  help,
  elsewhere,
  onRespell,
  onAdd,
  children,
}: NoMatchesProps): ReactNode {
  const title = search.trim();
  const respelled = useNearSpelling(searched, title);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      <Text large bold centered>
        No matches
      </Text>
      <Text quiet centered marginBottom={SPACE.tight}>
        {help}
      </Text>
      {respelled && (
        <Button
          label={`Did you mean “${respelled}”?`}
          icon="search"
          onPress={() => onRespell(respelled)}
        />
      )}
      {elsewhere}
      {onAdd && title !== '' && (
        <Button label={`Add “${title}”`} icon="add" tone="confirm" onPress={() => onAdd(title)} />
      )}
      {children}
    </ScrollView>
  );
}
