export const isDiskFull = (error) =>
  /^(SQLITE_FULL|SQLITE_IOERR|ENOSPC|EDQUOT|EFBIG)/.test(error.code);

/** For a write that can be done without, so that reading goes on when the disk is full. */
export function ifThereIsRoom(write) {
  try {
    write();
    return true;
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    return false;
  }
}
