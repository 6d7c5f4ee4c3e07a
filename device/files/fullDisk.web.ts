/** A browser's own error says when its quota is used up. */
export const explainedByFullDisk = (error: unknown): unknown => error;
