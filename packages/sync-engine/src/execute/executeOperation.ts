import { NotFoundError } from '@pairfold/domain';

import { getSubject, type Operation, type TransferOperation } from '../plan/syncPlan';
import { PreconditionError } from '../syncErrors';
import { createLocalDirectory, createRemoteDirectory } from './createDirectory';
import { deleteItem } from './deleteItem';
import { downloadFile } from './downloadFile';
import { getRemoteParentId, type ExecutionContext } from './executionContext';
import { moveItem, renameCopy } from './moveItem';
import { uploadFile } from './uploadFile';

/** Each operation checks its preconditions, journals its intent, acts, and commits its row. */
export async function executeOperation(
  context: ExecutionContext,
  operation: Operation,
): Promise<void> {
  try {
    await dispatchOperation(context, operation);
  } catch (error) {
    if (error instanceof NotFoundError) {
      await checkRemoteItemsExist(context, operation);
    }
    throw error;
  }
}

async function dispatchOperation(context: ExecutionContext, operation: Operation): Promise<void> {
  const { fileIndex } = context.state;
  switch (operation.type) {
    case 'put_row': {
      const remoteParentId = getRemoteParentId(context, operation.path);
      return fileIndex.putRow({ ...operation.row, remoteParentId });
    }
    case 'drop_row':
      return fileIndex.dropRow(operation.path);
    case 'create_local_directory':
      return createLocalDirectory(context, operation);
    case 'create_remote_directory':
      return createRemoteDirectory(context, operation);
    case 'move':
      return moveItem(context, operation);
    case 'rename_copy':
      return renameCopy(context, operation);
    case 'upload':
      return runTransfer(context, operation, () => uploadFile(context, operation));
    case 'download':
      return runTransfer(context, operation, () => downloadFile(context, operation));
    case 'delete':
      return deleteItem(context, operation);
  }
}

function runTransfer(
  { cancellation, limiter, progress }: ExecutionContext,
  operation: TransferOperation,
  transfer: () => Promise<void>,
): Promise<void> {
  return cancellation.runAbortable((signal) =>
    limiter.runTransfer(getSubject(operation).size, signal, () => {
      progress.reportOffset(operation, 0);
      return transfer();
    }),
  );
}

/** Removes a permanently deleted item or parent from the remote tree, for the next plan. */
async function checkRemoteItemsExist(
  context: ExecutionContext,
  operation: Operation,
): Promise<void> {
  const itemIds = 'remote' in operation && operation.remote ? [operation.remote.id] : [];
  for (const id of [...itemIds, getRemoteParentId(context, operation.path)]) {
    const file = await context.runRequest(({ signal }) => context.fetchRemoteFile(id, signal));
    if (!file || file.trashed) {
      throw new PreconditionError(`Drive item ${id} is missing or trashed`);
    }
  }
}
