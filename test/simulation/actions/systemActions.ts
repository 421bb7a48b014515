import { runSweep } from '../simulation';
import { defineAction, enableIf } from './action';

export const systemActions = {
  goOffline: defineAction({
    weight: 3,
    listTargets: () => enableIf(true),
    performAction: ({ member }) => member.setOnline(false),
  }),
  goOnline: defineAction({
    weight: 25,
    worksOffline: true,
    listTargets: ({ member }) => enableIf(!member.device.isOnline),
    performAction: ({ member }) => member.setOnline(true),
  }),
  restartApp: defineAction({
    weight: 2,
    worksOffline: true,
    listTargets: () => enableIf(true),
    async performAction({ simulation, member }) {
      if (member.sentMessages.some(({ status }) => status === 'sending')) {
        simulation.results.countEvent('action restartApp: with queued messages');
      }
      await member.killApp();
      await member.launchApp();
    },
  }),
  runSweep: defineAction({
    weight: 1.5,
    listTargets: () =>
      ['sweepSearches', 'sweepCalls', 'purgeDeletedAccounts', 'refreshAgeGroups'] as const,
    performAction: ({ simulation }, name) => runSweep(simulation, name),
  }),
};
