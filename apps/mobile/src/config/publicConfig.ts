/** Every value ships in the app, so none is a secret. `docs/release/` says where to find each. */
export interface PublicConfig {
  /** These three come from the configuration of the Firebase project's web app. */
  firebaseApiKey: string;
  firebaseProjectId: string;
  firebaseAppId: string;
  /** The OAuth client of type "Web application" that the functions use. */
  oauthClientId: string;
  /** An HTTPS JSON file with `imageUrl`, `linkUrl` and `altText`, or null for no banner. */
  adFeedUrl: string | null;
}

export const publicConfig: PublicConfig = {
  firebaseApiKey: '',
  firebaseProjectId: '',
  firebaseAppId: '',
  oauthClientId: '',
  adFeedUrl: null,
};
