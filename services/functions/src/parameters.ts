import { defineSecret, defineString } from 'firebase-functions/params';

export const oauthClientSecret = defineSecret('OAUTH_CLIENT_SECRET');

export const oauthClientId = defineString('OAUTH_CLIENT_ID', {
  description: 'ID of the OAuth client of type "Web application"',
});

export const oauthRedirectUri = defineString('OAUTH_REDIRECT_URI', {
  description: 'URL of forwardOAuthRedirect, exactly as registered with the OAuth client',
});

export const oauthTokenUrl = defineString('OAUTH_TOKEN_URL', {
  default: 'https://oauth2.googleapis.com/token',
});

export const oauthRevokeUrl = defineString('OAUTH_REVOKE_URL', {
  default: 'https://oauth2.googleapis.com/revoke',
});

export const oauthCertificatesUrl = defineString('OAUTH_CERTIFICATES_URL', {
  default: 'https://www.googleapis.com/oauth2/v1/certs',
});
