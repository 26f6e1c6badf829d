import { i18n } from '@lingui/core';
import type { AuditFilter } from '@workforce/core/audit';
import type { Feature } from '@/hooks/use-features';
import { AuditScreen } from '.';
import { ChangesNotice, seenWrite } from './_components/changes-notice';
import { DayAudit } from './_components/day-audit';
import { PunchActions } from './_components/punch-actions';
import { RejectedChange } from './_components/rejected-change';
import { editPunchWrite, manualPunchWrite, voidPunchWrite } from './punch-writes';
import { punchRefusals } from './refusals';

declare module '@/hooks/use-routes' {
  interface Routes {
    audit: { filter: AuditFilter };
  }
}

export const auditFeature: Feature = {
  screens: [{ name: 'audit', getComponent: () => AuditScreen }],
  tiles: [
    {
      icon: 'shield-checkmark-outline',
      label: () => i18n._('Audit trail'),
      open: (navigator) => navigator.navigate('audit', { filter: {} }),
    },
  ],
  writes: [manualPunchWrite, editPunchWrite, voidPunchWrite, seenWrite],
  refusals: punchRefusals,
  slots: { dashboard: ChangesNotice, dayDetail: DayAudit, punch: PunchActions, rejectedItem: RejectedChange },
};
