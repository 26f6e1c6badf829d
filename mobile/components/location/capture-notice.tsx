import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import type { CaptureProblem } from '@/hooks/use-capture';
import { formatDistance, isolate } from '@/utils/format';
import { FixNotice } from './fix-notice';

export function CaptureNotice({
  problem,
  onRetry,
}: {
  problem: CaptureProblem;
  onRetry: () => void;
}): ReactElement {
  if (problem.cause !== 'outside_site') return <FixNotice problem={problem.cause} onRetry={onRetry} />;
  const { distanceM, site } = problem.match;
  return (
    <Notice
      tone="bad"
      title={i18n._('Outside site area')}
      detail={i18n._('You are {distance} from {site}. Nothing was recorded.', {
        distance: formatDistance(distanceM),
        site: isolate(site.name),
      })}
    />
  );
}
