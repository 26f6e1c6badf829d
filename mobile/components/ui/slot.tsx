import { createElement, type ReactElement } from 'react';
import { type Slots, useFeatures } from '@/hooks/use-features';

/** Renders what each feature has added to one place on a shared screen. */
export function Slot<Name extends keyof Slots>({
  name,
  given,
}: {
  name: Name;
  given: Slots[Name];
}): ReactElement {
  return (
    <>
      {useFeatures().map(({ slots }, index) => {
        const part = slots?.[name];
        return part && createElement<Slots[Name]>(part, { ...given, key: index });
      })}
    </>
  );
}
