// A phone that has the app is the person's own, so nothing on it is kept only for a visit.
export const tabStorage = null;
