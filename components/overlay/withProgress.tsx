// A long job owns the screen until it ends: its dialog keeps taps out, and Back does not leave.
import type { EventArg, NavigationAction } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { stayAwake } from '@/device/system/awake';
import { useObservable } from '@/hooks/useObservable';
import type { Job } from '@/utils/job';
import { observable, type Observable } from '@/utils/observable';
import { asRunningJob } from '@/utils/runningJobs';

import { Spinner } from '../Loaded';
import { Button, Meter, Row, Text } from '../themed';
import { Dialog } from './Dialog';
import { present } from './overlays';

interface ProgressProps {
  title: string;
  percent: Observable<number | null>;
  onCancel: (() => void) | undefined;
}

function ProgressDialog({ title, percent, onCancel }: ProgressProps): ReactNode {
  const shown = useObservable(percent);
  useEffect(() => stayAwake('progress'), []);
  return (
    <Dialog
      title={title}
      onClose={() => onCancel?.()}
      actions={onCancel && <Button label="Cancel" tone="neutral" onPress={onCancel} />}
    >
      <Meter share={(shown ?? 0) / 100} />
      <Row>
        <Spinner label={title} />
        <Text quiet>{shown === null ? 'Working…' : `${shown}%`}</Text>
      </Row>
    </Dialog>
  );
}

let jobsUnderWay = 0;

export const isJobUnderWay = (): boolean => jobsUnderWay > 0;

/**
 * For the navigator's `beforeRemove`. What comes from outside the app, such as the browser's Back
 * or a link, has no source. Leaving would let go of what the job is reading.
 */
export function stayDuringJob(
  event: EventArg<'beforeRemove', true, { action: NavigationAction }>,
): void {
  if (isJobUnderWay() && !event.data.action.source) event.preventDefault();
}

/** With `dialogAfterMs`, work that is done by then flashes no dialog. */
export async function withProgress<T>(
  title: string,
  work: (job: Job) => Promise<T>,
  { cancellable = false, dialogAfterMs = 0 } = {},
): Promise<T> {
  const percent = observable<number | null>(null);
  const controller = new AbortController();
  let closeDialog = () => {};
  const showDialog = () =>
    void present((close) => {
      closeDialog = close;
      return (
        <ProgressDialog
          title={title}
          percent={percent}
          onCancel={cancellable ? () => controller.abort() : undefined}
        />
      );
    });
  const timer = dialogAfterMs ? setTimeout(showDialog, dialogAfterMs) : showDialog();
  jobsUnderWay += 1;
  try {
    const job: Job = {
      signal: controller.signal,
      onProgress: (done, total) => percent.set(Math.floor((done / total) * 100)),
    };
    return await asRunningJob(() => work(job), controller);
  } finally {
    jobsUnderWay -= 1;
    clearTimeout(timer);
    closeDialog();
  }
}
