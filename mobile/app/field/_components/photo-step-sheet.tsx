import { i18n } from '@lingui/core';
import { toInstant } from '@workforce/core/dates';
import { MAX_VISIT_PHOTOS, type Visit } from '@workforce/core/visits';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { DraftLoader, DraftSheet } from '@/components/form/draft-sheet';
import { PhotosField } from '@/components/form/photos-field';
import { ActionButton, useSubmit } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { FixNotice } from '@/components/location/fix-notice';
import { Caption } from '@/components/ui/text';
import { useAccount } from '@/hooks/auth/use-account';
import { useDraftKeeper } from '@/hooks/use-draft-keeper';
import type { Draft } from '@/offline/drafts';
import type { Photo } from '@/offline/photos';
import { usePhoneState } from '@/store';
import { acquireFix, type FixProblem } from '@/utils/acquire-fix';
import { formatNumber } from '@/utils/format';
import { draftKeyOf, useTakeStep } from '../writes';

interface Props {
  visit: Visit;
  step: 'check-in' | 'check-out';
  onClose: () => void;
}

interface Values {
  photos: Photo[];
  outcome: string;
}

/** The draft's value is the outcome. */
type StepDraft = Draft<string> | null;

function StepForm({
  visit,
  step,
  title,
  draft,
  onClose,
}: Props & { title: string; draft: StepDraft }): ReactElement {
  const { drafts } = useAccount();
  const takeStep = useTakeStep(visit);
  const lastServerTime = usePhoneState(({ sync }) => sync.lastServerTime);
  const [fixProblem, setFixProblem] = useState<FixProblem | null>(null);
  const form = useForm<Values>({
    defaultValues: { photos: draft?.photos ?? [], outcome: draft?.value ?? '' },
  });
  const keeper = useDraftKeeper(form, ({ photos, outcome }) =>
    drafts.save(draftKeyOf(visit.id), { value: outcome, photos }),
  );
  // Closing the sheet during the search for a position calls the check-in off.
  const search = useRef<AbortController>(null);
  useEffect(() => () => search.current?.abort(), []);

  const submit = useSubmit(form, async ({ photos, outcome }) => {
    const photoIds = photos.map(({ id }) => id);
    const at = toInstant(Date.now());
    if (step === 'check-out') {
      await takeStep(step, { at, photoIds, outcome: outcome.trim() }, photos);
    } else {
      setFixProblem(null);
      const { signal } = (search.current = new AbortController());
      const { fix, problem } = await acquireFix({ signal });
      if (!fix || signal.aborted) return setFixProblem(problem ?? null);
      const { lat, lng, accuracyM, mocked } = fix;
      await takeStep(step, { at, lat, lng, accuracyM, mocked, lastServerTime, photoIds }, photos);
    }
    onClose();
  });

  return (
    <DraftSheet title={title} keeper={keeper} onClose={onClose}>
      <PhotosField
        control={form.control}
        name="photos"
        label={i18n._('Photos')}
        hint={i18n._('At most {max} photos.', { max: formatNumber(MAX_VISIT_PHOTOS) })}
        required={i18n._('Take at least one photo.')}
        max={MAX_VISIT_PHOTOS}
        keeper={keeper}
        words={{ take: i18n._('Take photo'), remove: i18n._('Remove photo') }}
      />
      {step === 'check-out' ? (
        <TextField
          control={form.control}
          name="outcome"
          label={i18n._('Outcome')}
          required
          input={{ multiline: true }}
        />
      ) : (
        <Caption>{i18n._('Checking in records where you are.')}</Caption>
      )}
      {fixProblem && <FixNotice problem={fixProblem} onRetry={submit.run} />}
      <ActionButton action={submit} label={title} />
    </DraftSheet>
  );
}

export function PhotoStepSheet(props: Props): ReactElement {
  const title = props.step === 'check-in' ? i18n._('Check in') : i18n._('Check out');
  return (
    <DraftLoader<string> draftKey={draftKeyOf(props.visit.id)} title={title} onClose={props.onClose}>
      {(draft) => <StepForm {...props} title={title} draft={draft} />}
    </DraftLoader>
  );
}
