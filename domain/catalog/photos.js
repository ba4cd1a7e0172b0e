/** The small copy that the server keeps beside each photo of its own. Other addresses have none. */
export const thumbnailOf = (photoUrl) =>
  photoUrl.replace(/^(\/api\/photos\/[\w-]+)\.webp$/, "$1.small.webp");
