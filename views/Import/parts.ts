import type { Choose } from '@/hooks/useImport';
import type { Choices, Preview } from '@/services/importing/openImport';

/** What each part of the preview is given. */
export interface PartProps {
  preview: Preview;
  choices: Choices;
  choose: Choose;
}
