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

interface SearchOffersProps {
  /** Empty where it is not the search that finds nothing. */
  search: string;
  searched: Template[];
  /** Where else the search has matches. */
  elsewhere?: ReactNode;
  small?: boolean;
  onRespell(search: string): void;
  /** Left out where no collection has a title to fill in. */
  onAdd?(title: string): void;
}

/** What to do about a search that did not find what was typed. */
export function SearchOffers({
  search,
  searched,
  elsewhere,
  small,
  onRespell,
  onAdd,
}: SearchOffersProps): ReactNode {
  const title = search.trim();
  const respelled = useNearSpelling(searched, title);
  return (
    <>
      {respelled && (
        <Button
          small={small}
          label={`Did you mean “${respelled}”?`}
          icon="search"
          onPress={() => onRespell(respelled)}
        />
      )}
      {elsewhere}
      {onAdd && title !== '' && (
        <Button
          small={small}
          label={`Add “${title}”`}
          icon="add"
          tone="confirm"
          onPress={() => onAdd(title)}
        />
      )}
    </>
  );
}

/** Stands at the top, where the keyboard leaves it in view. */
export function NoMatches({
  help,
  children,
  ...offers
}: SearchOffersProps & { help: string; children?: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      <Text large bold centered>
        No matches
      </Text>
      <Text quiet centered marginBottom={SPACE.tight}>
        {help}
      </Text>
      <SearchOffers {...offers} />
      {children}
    </ScrollView>
  );
}
