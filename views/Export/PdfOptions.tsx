import { useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import type { LayoutName } from '@/catalog/pdf/layouts';
import { RadioChips } from '@/components/RadioChips';
import { Labelled, Text, TextField } from '@/components/themed';
import { LIMITS } from '@/constants/limits';
import { useStoreValue } from '@/hooks/useStore';
import { exportChosen } from '@/store/preferences';

const LAYOUT_WORDS: Record<LayoutName, { label: string; help: string }> = {
  blocks: { label: 'Blocks', help: 'Each item in full beside its photo, for an insurer.' },
  table: { label: 'Table', help: 'A line for each item, on few pages.' },
  sheet: { label: 'Photo sheet', help: 'For a friend. Money and places start unticked.' },
};

export function LayoutChoice({ layout }: { layout: LayoutName }): ReactNode {
  const dispatch = useDispatch();
  return (
    <Labelled label="Layout">
      <RadioChips
        label="Layout"
        options={Object.keys(LAYOUT_WORDS) as LayoutName[]}
        nameOf={(name) => LAYOUT_WORDS[name].label}
        selected={layout}
        onChange={(pdfLayout) => dispatch(exportChosen({ pdfLayout }))}
      />
      <Text small quiet>
        {LAYOUT_WORDS[layout].help}
      </Text>
    </Labelled>
  );
}

export function OwnerLine(): ReactNode {
  const dispatch = useDispatch();
  // An input that follows the store reorders fast typing on phones.
  const [initial] = useState(useStoreValue((state) => state.preferences.pdfOwner));
  return (
    <Labelled label="Owner (optional)">
      <TextField
        label="Owner"
        placeholder="Name, or a policy number"
        defaultValue={initial}
        maxLength={LIMITS.captionLength}
        returnKeyType="done"
        onChangeText={(pdfOwner) => dispatch(exportChosen({ pdfOwner }))}
      />
    </Labelled>
  );
}
