import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode, type Ref } from 'react';

const MEASURED_ROWS = 60;
/** The phones' default. The browser's is twice that, and every row drawn ahead delays a sort. */
const DRAW_DISTANCE = 250;

/**
 * FlashList takes the rows it is first given to be 200 high and never corrects the far ones, which
 * puts the scroll bar out. So the bulk follows once some have been measured.
 */
export function LongList<T>({
  data,
  ...rest
}: FlashListProps<T> & { data: T[]; ref?: Ref<FlashListRef<T>> }): ReactNode {
  const [isMeasured, setIsMeasured] = useState(false);
  const given = useMemo(
    () => (isMeasured ? data : data.slice(0, MEASURED_ROWS)),
    [isMeasured, data],
  );
  return (
    <FlashList
      data={given}
      drawDistance={DRAW_DISTANCE}
      onLoad={() => setIsMeasured(true)}
      {...rest}
    />
  );
}
