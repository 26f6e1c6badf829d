import { i18n } from '@lingui/core';
import type { Role } from '@workforce/core/organisation';
import {
  type ApprovalChain,
  MAX_CHAIN_LEVELS,
  REQUEST_KINDS,
  type RequestKind,
} from '@workforce/core/requests';
import type { ReactNode } from 'react';
import { useList, useNameOf } from '../../api/reads';
import { type Input, optionsFrom } from '../../form/field';
import { choice } from '../../form/inputs';
import { list } from '../../form/list-input';
import { activePerson } from '../../form/people-inputs';
import { ResourceView } from '../../form/resource-page';
import { formatNumber, isolate } from '../../locales/format';
import { Tag } from '../../ui/tag';
import { requestLabels, roleLabels } from '../labels';

interface Level {
  approver: Role | 'person';
  approverId: string | null;
}

const newLevel = (): Level => ({ approver: 'supervisor', approverId: null });

function levelsInput(): Input<Level[]> {
  const { supervisor, manager } = roleLabels();
  return list({
    legend: (place) => i18n._('Level {place}', { place }),
    addLabel: i18n._('Add level'),
    max: MAX_CHAIN_LEVELS,
    newItem: newLevel,
    fields: [
      {
        name: 'approver',
        label: i18n._('Decided by'),
        input: choice(optionsFrom({ supervisor, manager, person: i18n._('A named person') })),
      },
      {
        name: 'approverId',
        label: i18n._('Person'),
        input: activePerson,
        shownIf: ({ approver }) => approver === 'person',
      },
    ],
  });
}

export function ChainsPage(): ReactNode {
  const read = useList<ApprovalChain>('approval-chains');
  const personName = useNameOf();
  const nameOf = (chain: ApprovalChain): string => requestLabels()[chain.kind];
  const isTaken = (kind: RequestKind, own?: ApprovalChain): boolean =>
    read.data?.some((chain) => chain.kind === kind && chain.id !== own?.id) ?? false;
  const levelTags = ({ levels }: ApprovalChain): ReactNode =>
    levels.map(({ approverRole, approverId = null }, index) => (
      <Tag key={index} tone="pending">
        {formatNumber(index + 1)}{' '}
        {approverRole ? roleLabels()[approverRole] : isolate(personName(approverId))}
      </Tag>
    ));

  return (
    <ResourceView<ApprovalChain, { kind: RequestKind; levels: Level[] }>
      read={read}
      kind="approval-chains"
      title={i18n._('Approval chains')}
      about={i18n._(
        'Who decides each kind of request, in order. Without a chain, a request comes to the admins, and a form needs no approval.',
      )}
      addLabel={i18n._('Add chain')}
      empty={i18n._('No chains yet.')}
      nameOf={nameOf}
      columns={[
        [i18n._('Request'), nameOf],
        [i18n._('Levels'), levelTags],
      ]}
      valuesOf={(chain) => ({
        kind: chain?.kind ?? REQUEST_KINDS.find((kind) => !isTaken(kind)) ?? 'leave',
        levels: chain?.levels.map(({ approverRole, approverId = null }) => ({
          approver: approverRole ?? 'person',
          approverId,
        })) ?? [newLevel()],
      })}
      fields={(chain) => [
        {
          name: 'kind',
          label: i18n._('Request'),
          input: choice(optionsFrom(requestLabels())),
          problem: ({ kind }) =>
            isTaken(kind, chain) ? i18n._('This kind already has a chain. Edit that one.') : null,
        },
        {
          name: 'levels',
          label: i18n._('Levels'),
          hint: i18n._('A role means the first person with it, going up the requester’s reporting line.'),
          input: levelsInput(),
        },
      ]}
      bodyOf={({ kind, levels }) => ({
        kind,
        levels: levels.map(({ approver, approverId }, index) => ({
          level: index + 1,
          ...(approver === 'person' ? { approverId } : { approverRole: approver }),
        })),
      })}
    />
  );
}
