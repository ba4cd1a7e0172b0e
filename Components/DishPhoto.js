import { Photo } from "./Photo.js";

export function DishPhoto({ dish, ...look }) {
  return <Photo url={dish.photoUrl} icon="silverware-fork-knife" {...look} />;
}
