/** Where the functions are deployed, and where the app calls them. */
export const FUNCTIONS_REGION = 'us-central1';
