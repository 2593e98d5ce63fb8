import type { Fault } from '../faults/faultTypes';

/** The faults that the root page offers, by their labels. */
export const FAULT_PRESETS = new Map<string, Fault>([
  ['Stall', { type: 'stall' }],
  ['Refuse', { type: 'refuse' }],
  ['Slow (2 s)', { type: 'delay', delayMs: 2000 }],
  ['404 on project', { type: 'respond', status: 404, method: 'POST', path: /\/(project|select)$/ }],
  ['500', { type: 'respond', status: 500 }],
  ['Lose command replies', { type: 'dropResponse', method: 'POST' }],
  ['Wi-Fi login page', { type: 'loginPage' }],
  ['Refuse sockets', { type: 'respond', status: 502, path: '/ws' }],
]);
