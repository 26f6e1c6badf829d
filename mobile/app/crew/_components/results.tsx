import { i18n } from '@lingui/core';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Figures } from '@/components/ui/figures';
import { Card } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { tones } from '@/constants/theme';
import { isItemOf, useOutboxItems } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import { useProblemText } from '@/hooks/use-features';
import { useSetting } from '@/hooks/use-setting';
import { formatDateTime, formatNumber, isolate, joinFacts } from '@/utils/format';
import {
  type CrewItem,
  crewPunchTitle,
  crewPunchWrite,
  type Outcome,
  outcomesOf,
  surprisesIn,
} from '../crew-write';
import { SKIP_TEXTS } from '../looks';

const PAGE_SIZE = 25;
const NAMED_SURPRISES = 5;

const outcomeText = ({ skip }: Outcome): string =>
  skip ? i18n._('Skipped: {reason}', { reason: SKIP_TEXTS[skip]() }) : i18n._('Punched');

const useCrewItems = (): CrewItem[] => useOutboxItems().filter((item) => isItemOf(crewPunchWrite, item));

/** The crew punches whose result differed from the phone's, until the supervisor has seen that. */
function useSurprises(): { unseen: CrewItem[]; markSeen: (item: CrewItem) => void } {
  const [seenIds, saveSeenIds] = useSetting<string[]>('seenCrewResults', []);
  const surprising = useCrewItems().filter((item) => surprisesIn(item).length > 0);
  const isSeen = ({ id }: CrewItem): boolean => seenIds.includes(id);
  return {
    unseen: surprising.filter((item) => !isSeen(item)),
    markSeen(item) {
      const ids = surprising.filter((each) => each.id === item.id || isSeen(each)).map(({ id }) => id);
      // If the phone cannot keep this, the notice only comes back.
      saveSeenIds(ids).catch(() => undefined);
    },
  };
}

function SurpriseNotice({ item, children }: { item: CrewItem; children?: ReactElement }): ReactElement {
  const { timezone } = useConfig().org;
  const surprises = surprisesIn(item);
  const lines = [
    joinFacts(crewPunchTitle(item.payload), formatDateTime(item.payload.at, timezone)),
    ...surprises.slice(0, NAMED_SURPRISES).map((each) => joinFacts(isolate(each.name), outcomeText(each))),
    ...(surprises.length > NAMED_SURPRISES ? ['…'] : []),
  ];
  return (
    <Notice
      tone="warning"
      title={i18n._('The server’s result differs from this phone’s')}
      detail={lines.join('\n')}
    >
      {children}
    </Notice>
  );
}

function Outcomes({ item }: { item: CrewItem }): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const outcomes = outcomesOf(item);
  const skipped = outcomes.filter(({ skip }) => skip);
  const punched = outcomes.filter(({ skip }) => !skip);
  return (
    <>
      <Card>
        <Figures
          figures={[
            { label: i18n._('Punched'), value: formatNumber(punched.length), colour: tones.good.text },
            { label: i18n._('Skipped'), value: formatNumber(skipped.length), colour: tones.warning.text },
          ]}
        />
      </Card>
      {[...skipped, ...punched].slice(0, shownCount).map((each) => (
        <Row
          key={each.id}
          icon={each.skip ? 'remove' : 'checkmark'}
          tone={each.skip ? 'warning' : 'good'}
          title={each.name}
          detail={outcomeText(each)}
        />
      ))}
      {outcomes.length > shownCount && (
        <Button
          compact
          variant="secondary"
          label={i18n._('Show more')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Who was punched and who was skipped: the phone's view while the write is queued, then the server's. */
export function ResultSheet({
  itemId,
  onClose,
}: {
  itemId: string;
  onClose: () => void;
}): ReactElement | null {
  const problemText = useProblemText();
  const { markSeen } = useSurprises();
  const item = useCrewItems().find(({ id }) => id === itemId);
  if (!item) return null;
  const isSurprising = surprisesIn(item).length > 0;
  const close = (): void => {
    if (isSurprising) markSeen(item);
    onClose();
  };
  return (
    <Sheet title={crewPunchTitle(item.payload)} onClose={close}>
      {item.state === 'queued' && (
        <Notice
          tone="pending"
          title={i18n._('Saved on this phone')}
          detail={i18n._('You will be told if the server’s result differs.')}
        />
      )}
      {item.state === 'sent' &&
        (isSurprising ? (
          <SurpriseNotice item={item} />
        ) : (
          <Notice tone="good" title={i18n._('Confirmed by the server')} />
        ))}
      {item.state === 'rejected' ? (
        <Notice tone="bad" title={i18n._('Nobody was punched')} detail={problemText(item.answer)} />
      ) : (
        <Outcomes item={item} />
      )}
      <Button label={i18n._('Done')} onPress={close} />
    </Sheet>
  );
}

export function SurpriseNotices(): ReactElement {
  const { unseen } = useSurprises();
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      {unseen.map((item) => (
        <SurpriseNotice key={item.id} item={item}>
          <Button
            compact
            variant="light"
            label={i18n._('See the result')}
            onPress={() => setOpenId(item.id)}
          />
        </SurpriseNotice>
      ))}
      {openId && <ResultSheet itemId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
