// While searching, the figures that the words name exactly stand before all the others.
import { Sieve } from '../index/sieve';
import { regrouped, type Group } from './groups';

interface Grouped {
  seqs: Int32Array;
  groups: Group[];
}

const EXACT_MATCHES: Omit<Group, 'count'> = {
  label: 'Exact matches',
  start: 0,
  isOneValue: false,
  isEmpties: false,
  hasValues: false,
  isExact: true,
  // It has nothing to do with the sorted field, so this narrows nothing.
  filter: { kind: 'text', text: '' },
};

/** Both parts keep the sort. Where every match is exact, there is nothing to set apart. */
export function withExactFirst(listed: Grouped & { exact: number[]; lastSeq: number }): Grouped {
  const { exact, lastSeq } = listed;
  const { length } = listed.seqs;
  if (!exact.length || exact.length === length) return listed;
  const [named, others] = [new Sieve(lastSeq, length), new Sieve(lastSeq, length)];
  named.keep(exact);
  others.exclude(exact);
  const rest = others.sift(
    listed.seqs,
    listed.groups.map(({ start }) => start),
  );
  const seqs = new Int32Array(length);
  seqs.set(named.sift(listed.seqs, []).rows);
  seqs.set(rest.rows, exact.length);

  const starts = rest.edges.map((edge) => edge + exact.length);
  const groups = regrouped(listed.groups, starts, length);
  return { seqs, groups: [{ ...EXACT_MATCHES, count: exact.length }, ...groups] };
}
