import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useAccount } from '@/hooks/auth/use-account';
import type { DraftKeeper } from '@/hooks/use-draft-keeper';
import type { Draft } from '@/offline/drafts';
import { problemText } from '@/utils/problem-text';

interface LoaderProps<Value> extends Omit<SheetProps, 'children'> {
  draftKey: string;
  children: (draft: Draft<Value> | null) => ReactElement;
}

/** Renders its sheet once the draft has been read. A blank form in its place would overwrite it. */
export function DraftLoader<Value>({
  draftKey,
  children,
  ...sheet
}: LoaderProps<Value>): ReactElement | null {
  const { drafts } = useAccount();
  const { data, isError, isFetchedAfterMount } = useQuery({
    queryKey: ['draft', draftKey],
    queryFn: () => drafts.load<Value>(draftKey),
    gcTime: 0,
    staleTime: Infinity,
    refetchOnMount: 'always',
  });
  if (!isFetchedAfterMount) return null;
  if (!isError) return children(data ?? null);
  return (
    <Sheet {...sheet}>
      <Notice tone="bad" title={problemText('phone_storage')} />
    </Sheet>
  );
}

/** Closing it keeps the draft. If that fails it says so, and closes only when asked again. */
export function DraftSheet({
  title,
  keeper,
  onClose,
  children,
}: SheetProps & { keeper: DraftKeeper }): ReactElement {
  async function close(): Promise<void> {
    if ((await keeper.keepChanges()) || keeper.problem) onClose();
  }
  return (
    <Sheet title={title} onClose={() => void close()}>
      {keeper.problem && <Notice tone="bad" title={keeper.problem} />}
      {children}
    </Sheet>
  );
}
