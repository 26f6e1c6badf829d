import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { CaptureNotice } from '@/components/location/capture-notice';
import { Notice } from '@/components/ui/notice';
import { problemText } from '@/utils/problem-text';
import type { PunchProblem } from '../use-punch';

export function ProblemNotice({
  problem,
  onRetry,
}: {
  problem: PunchProblem;
  onRetry: () => void;
}): ReactElement {
  switch (problem.cause) {
    case 'already_in':
      return <Notice tone="warning" title={i18n._('Already clocked in')} />;
    case 'not_saved':
      return <Notice tone="bad" title={problemText('phone_storage')} />;
    case 'selfie_too_old':
      return <Notice tone="warning" title={i18n._('That selfie is too old now. Take a new one.')} />;
    case 'interrupted':
      return (
        <Notice
          tone="warning"
          title={i18n._('Your clock-in was interrupted')}
          detail={i18n._('The app closed before it was saved. Finish it here.')}
        />
      );
    default:
      return <CaptureNotice problem={problem} onRetry={onRetry} />;
  }
}
