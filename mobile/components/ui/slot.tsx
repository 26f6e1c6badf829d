import { createElement, type ReactElement, useMemo } from 'react';
import { type Slots, useFeatures } from '@/hooks/use-features';
import { useSameWhileEqual } from '@/hooks/use-same-while-equal';

/** Renders what each feature has added to one place on a shared screen. */
export function Slot<Name extends keyof Slots>({
  name,
  given,
}: {
  name: Name;
  given: Slots[Name];
}): ReactElement {
  const features = useFeatures();
  const props = useSameWhileEqual(given);
  const parts = useMemo(
    () =>
      features.map(({ slots }, index) => {
        const part = slots?.[name];
        return part && createElement<Slots[Name]>(part, { ...props, key: index });
      }),
    [features, name, props],
  );
  return <>{parts}</>;
}
