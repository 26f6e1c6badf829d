import { type Tone, tones } from '@workforce/core/tokens';
import type { ReactNode } from 'react';

export function Tag({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }): ReactNode {
  const { text, fill, border } = tones[tone];
  return (
    <span className="tag" style={{ color: text, background: fill, borderColor: border }}>
      {children}
    </span>
  );
}
