/** What each screen remembers of its view, such as its search, by the key of its route. */
export const screenMemory = {};

export const remember = (key, values) => (screenMemory[key] = { ...screenMemory[key], ...values });
