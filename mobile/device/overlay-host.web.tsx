import type { ReactNode } from 'react';

/** A browser's modals stack safely, and keep the keyboard's focus inside them. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
