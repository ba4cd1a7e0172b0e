// A browser can't wake a closed page without a push service, so screens offer a calendar file.
export const createNotifier = () => ({ canSchedule: false });
