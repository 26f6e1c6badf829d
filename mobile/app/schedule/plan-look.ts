import { i18n } from '@lingui/core';
import type { Shift } from '@workforce/core/organisation';
import { type DayPlan, dueShift } from '@workforce/core/plan';
import { kindOf, shortShiftNames } from '@workforce/core/schedule-view';
import { useMemo } from 'react';
import type { IconName } from '@/components/ui/icon';
import { colours, type Palette, shiftPalette, tones } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { formatShiftHours, isolate, joinFacts, localName } from '@/utils/format';

/** How a day's plan is drawn, wherever it appears. */
export interface PlanLook extends Palette {
  /** The shift's name, or the kind of day. */
  label: string;
  /** For a calendar's cell. */
  short: string;
  /** Stands before `short`. */
  icon?: IconName;
  /** The hours, or which holiday or leave it is. */
  detail: string;
  /** What `short` stands for, where the label is not enough. */
  inLegend?: string;
  /** Nothing is scheduled, or nothing is known. */
  isHollow?: boolean;
}

const HOLLOW = {
  text: colours.muted,
  fill: colours.card,
  border: colours.border,
  detail: '',
  isHollow: true,
};

function lookOf(plan: DayPlan | undefined, shortName: (shift: Shift) => string): PlanLook {
  if (!plan) return { ...HOLLOW, label: i18n._('Not downloaded yet'), short: '…' };
  const { holiday, leave } = plan;
  const shift = dueShift(plan);
  const halfDay = leave?.halfDay && i18n._('Half day of leave');
  if (shift) {
    return {
      ...shiftPalette(shift),
      ...(halfDay && { border: tones.warning.text }),
      label: isolate(shift.name),
      short: halfDay ? `½${shortName(shift)}` : shortName(shift),
      detail: joinFacts(formatShiftHours(shift), halfDay),
      inLegend: joinFacts(isolate(shift.name), halfDay),
    };
  }
  if (holiday)
    return { ...tones.good, label: i18n._('Holiday'), short: i18n._('Hol.'), detail: localName(holiday) };
  if (kindOf(plan) === 'off')
    return { ...tones.neutral, label: i18n._('Off day'), short: i18n._('Off'), detail: '' };
  if (!leave) return { ...HOLLOW, label: i18n._('Not scheduled'), short: '–' };
  const short = i18n._({ id: 'calendar cell: Leave', message: 'Leave' });
  return { ...tones.warning, label: i18n._('On leave'), short, detail: joinFacts(localName(leave), halfDay) };
}

/** An undefined plan is one that was never downloaded. */
export function usePlanLook(): (plan: DayPlan | undefined) => PlanLook {
  const { shifts } = useConfig();
  return useMemo(() => {
    const shortNames = shortShiftNames(shifts);
    return (plan) => lookOf(plan, ({ id, name }) => shortNames.get(id) ?? name);
  }, [shifts]);
}

export const spokenLook = ({ label, detail }: PlanLook): string => joinFacts(label, detail);
