// What has been written since the screens last read it. Each table's writer notes its own subjects.
export type Subject = 'collections' | 'template' | 'items' | 'drafts' | 'settings';

const changed = new Set<Subject>();

export function noteChanged(...subjects: Subject[]): void {
  for (const subject of subjects) changed.add(subject);
}

export function takeChanged(): Subject[] {
  const subjects = [...changed];
  changed.clear();
  return subjects;
}
