import { initializeApp } from 'firebase-admin/app';
import { onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import { handleDeleteAccount } from './deleteAccount';
import { handleExchangeDriveCode } from './exchangeDriveCode';
import { handleOAuthRedirect } from './forwardOAuthRedirect';
import { oauthClientSecret } from './parameters';
import { handleRefreshDriveToken } from './refreshDriveToken';

initializeApp();

// Bounds the cost of a flood of requests to these public endpoints.
setGlobalOptions({ maxInstances: 10 });

const secrets = [oauthClientSecret];

export const forwardOAuthRedirect = onRequest(handleOAuthRedirect);
export const exchangeDriveCode = onCall({ secrets }, handleExchangeDriveCode);
export const refreshDriveToken = onCall({ secrets }, handleRefreshDriveToken);
export const deleteAccount = onCall({ secrets }, handleDeleteAccount);
