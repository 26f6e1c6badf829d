import { i18n } from '@lingui/core';

export const leaveRefusals = {
  insufficient_balance: () => i18n._('Insufficient balance for this leave.'),
  overlap: () => i18n._('These dates overlap leave that is pending or approved.'),
  no_working_days: () => i18n._('These dates hold no working day.'),
  leave_begun: () => i18n._('This leave has begun, so it cannot be cancelled.'),
};
