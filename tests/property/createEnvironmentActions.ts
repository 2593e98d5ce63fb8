import {
  DECK_TITLES,
  FILE_NAMES,
  SONG_TITLES,
  type Simulation,
} from './simulation/startSimulation';

const RESTART_DURATION_MS = 8_000;

function createRowInput({ kind, itemIndex, position }) {
  return {
    song: { type: 'song', song: SONG_TITLES[itemIndex] },
    bible: { type: 'bible', reference: `John 1:${position + 1}` },
    picture: { type: 'picture', folder: 'Photos', fileName: FILE_NAMES[position] },
    presentation: { type: 'presentation', deck: DECK_TITLES[itemIndex] },
  }[kind];
}

/** What the operator, the network and the phone's system do, online or not. */
export function createEnvironmentActions({ desktop, network, getConnection }: Simulation) {
  const { operator, access } = desktop;
  const withRow = (rowIndex, action) => {
    const rowIds = desktop.getRowIds();
    if (rowIds.length > 0) action(rowIds[rowIndex % rowIds.length]);
  };

  return {
    tapReconnect() {
      if (getConnection().state === 'offline') getConnection().reconnect();
    },
    background({ durationMs }) {
      getConnection().pausePolling();
      setTimeout(getConnection().resumePolling, durationMs);
    },

    operatorShow({ kind, itemIndex, position }) {
      if (kind === 'song') operator.showSong(SONG_TITLES[itemIndex], position);
      if (kind === 'bible') operator.showVerse(`John 1:${position + 1}`);
      if (kind === 'picture') operator.showPicture('Photos', FILE_NAMES[position]);
      if (kind === 'presentation') operator.showSlide(DECK_TITLES[itemIndex], position);
    },
    operatorStep: ({ direction }) => operator.step(direction),
    operatorClear: () => operator.clearScreen(),
    operatorAdd: (item) => operator.addScheduleRow(createRowInput(item)),
    operatorRemove: ({ rowIndex }) => withRow(rowIndex, (id) => operator.removeScheduleRow(id)),
    operatorMove: ({ rowIndex }) => withRow(rowIndex, (id) => operator.moveScheduleRow(id, 0)),
    requireApproval: ({ isRequired }) => access.setApprovalRequired(isRequired),
    decide({ isAllowed, isNewest }) {
      const approval = access.getPendingApprovals().at(isNewest ? -1 : 0);
      if (approval) access[isAllowed ? 'allow' : 'deny'](approval.id);
    },
    restart() {
      if (!desktop.isRunning) return;
      network.stopDesktop();
      setTimeout(() => desktop.start(), RESTART_DURATION_MS);
    },

    delayRequest: ({ filter, durationMs }) =>
      network.faults.push({ ...filter, requestDelayMs: durationMs }),
    delayResponse: ({ filter, durationMs }) =>
      network.faults.push({ ...filter, responseDelayMs: durationMs }),
    resetConnection: ({ filter, phase }) => network.faults.push({ ...filter, resetPhase: phase }),
    serverError: ({ filter }) => network.faults.push({ ...filter, status: 500 }),
    outage: ({ durationMs }) => (network.outageEndsAt = Date.now() + durationMs),
    delayEvents: ({ durationMs }) =>
      network.sockets.forEach((socket) => socket.delayEvents(durationMs)),
    dropSocket: () => network.dropSockets(),
    silenceSocket: () => network.sockets.forEach((socket) => socket.silence()),
  };
}
