import { describePosition } from '../../../tests/property/positions';
import { advanceTime } from '../../../tests/property/simulation/clock';
import { startSimulation } from '../../../tests/property/simulation/startSimulation';

export const CONFIRMED_NOTICE = { type: 'commandConfirmed' };
export const OUTCOME_UNKNOWN_NOTICE = { type: 'failed', failure: 'outcomeUnknown' };

export async function startWithLiveItem(protocol, kind: 'song' | 'presentation', options = {}) {
  const simulation = await startSimulation(protocol, options);
  const { desktop, network } = simulation;
  if (kind === 'song') desktop.operator.showSong('Alpha');
  else desktop.operator.showSlide('Sermon');
  await advanceTime(2_000);
  desktop.state.projector.history = [];
  return {
    ...simulation,
    tapPosition: (position, itemIndex = 0) =>
      void simulation.getProjection().projectItem(simulation.items[kind](itemIndex, position)),
    delayCommand: (requestDelayMs) => network.faults.push({ method: 'POST', requestDelayMs }),
    getShownPositions: () => desktop.state.projector.history.map(describePosition),
  };
}
