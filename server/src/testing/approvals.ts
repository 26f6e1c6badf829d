import { startServer } from './start-server';

export const SUPERVISOR = { approverRole: 'supervisor' };
export const MANAGER = { approverRole: 'manager' };

/** A test server with a reporting line, and calls for chains and decisions. */
export async function startWithLine(options) {
  const server = await startServer(options);
  const pendingOf = async (person) => (await person.get('/approvals')).body.pending;
  return {
    ...server,
    ...(await server.addLine()),
    pendingOf,
    countOf: async (person) => (await person.get('/pulse')).body.counts.approvals,
    setChain: (kind, ...levels) =>
      server.configure('approval-chains', {
        kind,
        levels: levels.map((level, index) => ({ level: index + 1, ...level })),
      }),
    /** Decides the first step in the person's list. */
    async decide(person, decision = 'approved', comment = undefined) {
      const [step] = await pendingOf(person);
      return person.post(`/approvals/${step.id}/decision`, { decision, comment });
    },
  };
}
