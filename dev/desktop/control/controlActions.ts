import { z } from 'zod';
import { TEST_API_KEY } from '../../fixtures/testApiKey';
import { TITLED_ROW_TYPES } from '../../fixtures/types';
import { PERMISSIONS } from '../AccessControl';
import type { MockDesktopServer } from '../MockDesktopServer';
import type { DesktopState } from '../state/DesktopState';
import { createRow } from '../state/scheduleRows';
import { showRow } from '../state/showRow';

export type ControlAction = (value: unknown) => void;

const rowInputSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('song'), song: z.object({ id: z.string() }) }),
  z.object({ type: z.literal('bible'), reference: z.string().trim() }),
  z.object({ type: z.literal('picture'), folder: z.string(), fileName: z.string() }),
  z.object({ type: z.literal('presentation'), deck: z.string() }),
  z.object({ type: z.enum(TITLED_ROW_TYPES), title: z.string() }),
]);

function createAction<Value>(schema: z.ZodType<Value>, run: (value: Value) => void): ControlAction {
  return (value) => run(schema.parse(value));
}

/** What the root page's buttons do, by name. Each takes the request's JSON body. */
export function createControlActions(
  desktop: MockDesktopServer,
  state: DesktopState,
): Record<string, ControlAction> {
  const { operator, access, faults } = desktop;
  const permissionActions = PERMISSIONS.map((name): [string, ControlAction] => [
    name,
    createAction(z.boolean(), (isAllowed) => access.setPermission(name, isAllowed)),
  ]);
  return {
    step: createAction(z.literal([1, -1]), (direction) => operator.step(direction)),
    clear: () => operator.clearScreen(),
    showItem: createAction(rowInputSchema, (input) =>
      showRow(state, createRow(state.library, input)),
    ),
    addRow: createAction(rowInputSchema, (input) => operator.addScheduleRow(input)),
    showRow: createAction(z.string(), (id) => operator.showScheduleRow(id)),
    removeRow: createAction(z.string(), (id) => operator.removeScheduleRow(id)),
    moveRow: createAction(z.object({ id: z.string(), index: z.int().min(0) }), ({ id, index }) =>
      operator.moveScheduleRow(id, index),
    ),
    allow: createAction(z.int(), (id) => access.allow(id)),
    deny: createAction(z.int(), (id) => access.deny(id)),
    isApprovalRequired: createAction(z.boolean(), (isOn) => access.setApprovalRequired(isOn)),
    isKeyRequired: createAction(z.boolean(), (isOn) =>
      access.setApiKey(isOn ? TEST_API_KEY : null),
    ),
    isBlocked: createAction(z.boolean(), (isOn) => access.setBlocked(isOn)),
    ...Object.fromEntries(permissionActions),
    bumpRevision: () => operator.bumpRevision(),
    dropSockets: () => faults.dropSockets(),
    silenceSockets: () => faults.silenceSockets(),
  };
}
