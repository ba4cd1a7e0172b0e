import { ApiError } from "../errors.js";

export const tokenOf = (request) =>
  /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";

export const requireUser =
  ({ accounts }) =>
  (request, _response, next) => {
    request.user = accounts.userOf(tokenOf(request));
    if (!request.user) throw new ApiError(401, "signed_out", "Sign in to continue.");
    next();
  };

export const requireCaterer = (services) => [
  requireUser(services),
  (request, _response, next) => {
    if (request.user.role !== "caterer") {
      throw new ApiError(403, "not_caterer", "Only the caterer can do that.");
    }
    next();
  },
];
