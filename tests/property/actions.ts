import * as fc from 'fast-check';
import { POSITION_COUNT } from './simulation/startSimulation';

function createAction<Type extends string, Fields>(weight: number, type: Type, fields?: Fields) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }),
  };
}

const item = {
  kind: fc.constantFrom('song', 'song', 'song', 'presentation', 'presentation', 'bible', 'picture'),
  itemIndex: fc.nat(2),
  position: fc.nat(POSITION_COUNT - 1),
};
const rowIndex = fc.nat(7);
const direction = fc.constantFrom(1, 1, -1);
// On both sides of the approval notice, the status timeout and the request timeout.
const durationMs = fc.constantFrom(150, 500, 900, 1_800, 2_800, 4_500, 7_000);
const filter = fc.constantFrom(
  { method: 'POST' },
  { method: 'POST' },
  { method: 'GET' },
  { path: '/api/status' },
  { path: /schedule/ },
);

const action = fc.oneof(
  createAction(24, 'tapItem', item),
  createAction(6, 'tapRow', { rowIndex }),
  createAction(7, 'tapStep', { direction }),
  createAction(8, 'tapClear'),
  createAction(6, 'tapAdd', item),
  createAction(3, 'tapRemove', { rowIndex }),
  createAction(2, 'dragRow', { rowIndex }),
  createAction(2, 'tapReconnect'),
  createAction(2, 'background', { durationMs }),

  createAction(5, 'operatorShow', item),
  createAction(2, 'operatorStep', { direction }),
  createAction(1, 'operatorClear'),
  createAction(2, 'operatorAdd', item),
  createAction(1, 'operatorRemove', { rowIndex }),
  createAction(1, 'operatorMove', { rowIndex }),
  createAction(2, 'requireApproval', { isRequired: fc.boolean() }),
  createAction(6, 'decide', { isAllowed: fc.boolean(), isNewest: fc.boolean() }),
  createAction(1, 'restart'),

  createAction(7, 'delayRequest', { filter, durationMs }),
  createAction(5, 'delayResponse', { filter, durationMs }),
  createAction(1, 'resetConnection', { filter, phase: fc.constantFrom('request', 'response') }),
  createAction(1, 'serverError', { filter }),
  createAction(2, 'outage', { durationMs }),
  createAction(3, 'delayEvents', { durationMs }),
  createAction(2, 'dropSocket'),
  createAction(1, 'silenceSocket'),
);

const pauseMs = fc.constantFrom(0, 10, 40, 120, 120, 400, 400, 1_100, 2_500, 6_000);

export const scenarioArbitrary = fc.record({
  steps: fc.array(fc.tuple(action, pauseMs), { maxLength: 40, size: 'max' }),
  seed: fc.noShrink(fc.nat()),
  latencyMs: fc.constantFrom(2, 20, 90),
  delays: fc.record({
    songLoadMs: fc.constantFrom(10, 300),
    deckLoadMs: fc.constantFrom(20, 700, 3_000),
    clearFadeMs: fc.constantFrom(0, 500, 2_000),
  }),
});
