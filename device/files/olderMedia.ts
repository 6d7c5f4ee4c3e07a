import type { Job } from '@/utils/job';

/** Brings into the media folder what earlier releases kept elsewhere. On phones they kept nothing. */
export async function gatherOlderMedia(_: Job): Promise<void> {}
