import type { Choices, Choose, Preview } from '@/hooks/useImport';

/** What each part of the preview is given. */
export interface PartProps {
  preview: Preview;
  choices: Choices;
  choose: Choose;
}
