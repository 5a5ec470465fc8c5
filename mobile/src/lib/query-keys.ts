/** Shared by the hook that reads Home and the outbox operations that update it. */
export const STAFF_HOME_QUERY_KEY = ['staff-home'];

/** Shared by the hook that reads the parent portal and the mutations that change a guardian's own pickup code. */
export const FAMILY_HOME_QUERY_KEY = ['family-home'];
export const CLASSES_QUERY_KEY = ['classes'];
