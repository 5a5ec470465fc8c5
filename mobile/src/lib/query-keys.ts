/** Shared by the hook that reads Home and the outbox operations that update it. */
export const STAFF_HOME_QUERY_KEY = ['staff-home'];
