import type { Choose } from '@/hooks/useImport';
import type { Choices, OpenImport, Preview } from '@/services/importing/openImport';

/** What each part of the preview is given. */
export interface PartProps {
  file: OpenImport;
  preview: Preview;
  choices: Choices;
  choose: Choose;
}
