// The copies that the server keeps of each kind of picture, by how their names end.
const ENDINGS = {
  photo: { full: "webp", small: "small.webp" },
  hero: { full: "hero.webp", small: "hero-small.webp", preview: "hero-preview.jpg" },
  logo: {
    full: "logo.png",
    small: "logo-small.webp",
    preview: "logo-preview.jpg",
    mail: "logo-mail.png",
    icon: "icon.png",
    smallIcon: "icon-small.png",
  },
};

export const LINK_PREVIEW_SIZE = { width: 1200, height: 630 };
// Mail shows it at half this size.
export const MAIL_LOGO_SIZE = { width: 520, height: 152 };
export const ICON_SIZES = { smallIcon: 192, icon: 512 };

/** Each copy's address. A picture goes by its `full` one. */
export const copiesFor = (kind, id) =>
  Object.fromEntries(
    Object.entries(ENDINGS[kind]).map(([copy, ending]) => [copy, `/api/photos/${id}.${ending}`]),
  );

const idIn = (url) => /^\/api\/photos\/([\w-]+)\./.exec(url)?.[1];

/** Undefined for a picture that is kept elsewhere. */
export const kindOfPicture = (url) =>
  Object.keys(ENDINGS).find((kind) => copiesFor(kind, idIn(url)).full === url);

export function copiesOf(url) {
  const kind = kindOfPicture(url);
  return kind ? copiesFor(kind, idIn(url)) : { full: url, small: url };
}

export function thumbnailOf(url) {
  const { smallIcon, small } = copiesOf(url);
  return smallIcon ?? small;
}
