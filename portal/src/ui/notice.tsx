import { type Tone, tones } from '@workforce/core/tokens';
import type { ReactNode } from 'react';

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const { text, fill, border } = tones[tone];
  return (
    <div
      role={tone === 'bad' ? 'alert' : 'status'}
      className="notice"
      style={{ color: text, backgroundColor: fill, borderColor: border }}
    >
      {children}
    </div>
  );
}
