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

/** Runs a long job behind a dialog, which also keeps other changes out until it ends. */
export async function withProgress<T>(
  title: string,
  work: (job: Job) => Promise<T>,
  { cancellable = false } = {},
): Promise<T> {
  const percent = observable<number | null>(null);
  const controller = new AbortController();
  let closeDialog = () => {};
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
  try {
    const job: Job = {
      signal: controller.signal,
      onProgress: (done, total) => percent.set(Math.floor((done / total) * 100)),
    };
    return await asRunningJob(() => work(job), controller);
  } finally {
    closeDialog();
  }
}
