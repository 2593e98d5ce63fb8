import type { ApprovalRequest } from '../AccessControl';
import type { DesktopRequest } from '../http/messages';
import { getDeviceId, type CompanionContext } from './context';
import { addRow, projectRow } from './remoteActions';
import { readItem, readItemByKeys } from './remoteItems';
import { batchRequestSchema, itemRequestSchema, removalSchema } from './requestSchemas';
import type { RowContent } from '../state/scheduleRows';

/** Returns the operator's decision, or undefined when the request's body is invalid. */
export type ApprovalCommand = (
  context: CompanionContext,
  request: DesktopRequest,
) => Promise<boolean> | undefined;

function askOperator(
  { access }: CompanionContext,
  request: DesktopRequest,
  prompt: Omit<ApprovalRequest, 'deviceId'>,
  apply: () => void,
): Promise<boolean> {
  return access.requestApproval({ ...prompt, deviceId: getDeviceId(request) }, apply);
}

export const requestProject: ApprovalCommand = (context, request) => {
  const { state } = context;
  const item = itemRequestSchema.safeParse(request.body).data?.item;
  const row = item && readItem(state, item);
  if (!item || !row) return undefined;
  // With a row's id the stored row is shown, and the sent keys only label the prompt.
  return askOperator(context, request, { action: 'project', title: row.title }, () =>
    projectRow(state, state.schedule.findRow(item.id) ?? row),
  );
};

export const requestAdd: ApprovalCommand = (context, request) => {
  const body = itemRequestSchema.safeParse(request.body).data;
  const row = body && readItem(context.state, body.item);
  if (!body || !row) return undefined;
  const index = request.method === 'WS' && body.index >= 0 ? body.index : undefined;
  return askOperator(context, request, { action: 'add', title: row.title }, () =>
    addRow(context.state, row, index),
  );
};

/** A batch resolves no folder or deck id, and drops the items that it does not recognise. */
export function readBatch({ state }: CompanionContext, request: DesktopRequest): RowContent[] {
  const items = batchRequestSchema.safeParse(request.body).data?.items ?? [];
  return items.flatMap((item) => readItemByKeys(state.library, item) ?? []);
}

export const requestBatchAdd: ApprovalCommand = (context, request) => {
  const rows = readBatch(context, request);
  if (rows.length === 0) return undefined;
  return askOperator(context, request, { action: 'add', title: `${rows.length} items` }, () =>
    rows.forEach((row) => addRow(context.state, row)),
  );
};

export const requestRemoval: ApprovalCommand = (context, request) => {
  const { schedule } = context.state;
  const id = removalSchema.safeParse(request.body).data?.id;
  if (id === undefined) return undefined;
  const title = schedule.findRow(id)?.title ?? id;
  return askOperator(context, request, { action: 'remove', title }, () => schedule.remove(id));
};
