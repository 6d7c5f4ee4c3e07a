// Several values in one cell. An invisible word joiner marks a semicolon that is part of a value.
import { joined } from '../fields/rules';

export function joinList(values: string[]): string {
  return joined(values.map((value) => value.replace(/;(?=\u2060* )/g, ';\u2060')));
}

export function splitList(text: string): string[] {
  return text
    .split(/; |\n/)
    .map((value) => value.replace(/;\u2060(?=\u2060* )/g, ';').trim())
    .filter(Boolean);
}
