import { randomUUID } from "node:crypto";
import { moveSchema, moved } from "@fornovia/domain/catalog/order.js";
import { requestIdSchema } from "@fornovia/domain/deals/requests.js";
import { shape } from "@fornovia/domain/validation.js";
import { Router } from "express";
import * as v from "valibot";
import { conflict, mustExist, parse, refuseConflicts } from "../errors.js";

const repeatableSchema = shape({ requestId: v.nullish(requestIdSchema) });

/**
 * List, create, edit and delete for one of the caterer's tables. `list`, `save` and `remove`
 * take the place of the table's own. Records that come with a file have an `upload`.
 */
export function recordRoutes(repo, name, { schema, upload, ...custom }) {
  const table = repo[name];
  const path = `/admin/${name.replace(/[A-Z]/g, "-$&").toLowerCase()}`;
  const {
    list = () => table.list(),
    save = table.save,
    remove = ({ id }) => table.remove(id),
  } = custom;
  const existing = (request) => mustExist(table.find(request.params.id), "record");

  function saveChecked(changes, before) {
    const record = { id: randomUUID(), ...before, ...parse(schema, { ...before, ...changes }) };
    repo.transaction(() => save(record, before));
    return table.find(record.id);
  }

  /** A repeated `requestId` adds nothing. With another file, its record takes the first one's place. */
  function createOnce(request, response) {
    const { requestId } = parse(repeatableSchema, request.body);
    const first = table.find(repo.requests.recordIdOf(requestId));
    if (first && !upload?.bringsOtherFile(request, first)) return response.json(first);

    const record = repo.transaction(() => {
      const added = upload ? upload.add(request) : saveChecked(request.body);
      if (requestId) repo.requests.note(requestId, added.id);
      return added;
    });
    if (first) remove(first);
    response.status(201).json(record);
  }

  function move(request, response) {
    const { id } = existing(request);
    const wanted = parse(moveSchema, request.body);
    if (!table.find(wanted.neighborId)) {
      throw conflict("no_neighbor", "The one that it was to go beside has been deleted.");
    }
    table.keepOrder(moved(table.list(), { ...wanted, id }));
    response.sendStatus(204);
  }

  const router = Router();
  if (table.keepOrder) router.post(`${path}/:id/move`, move);
  return router
    .get(path, (request, response) => response.json(list(request)))
    .post(path, upload?.read ?? [], createOnce)
    .get(`${path}/:id`, (request, response) => response.json(existing(request)))
    .patch(`${path}/:id`, (request, response) => {
      const before = existing(request);
      refuseConflicts(request.body, before);
      response.json(saveChecked(request.body, before));
    })
    .delete(`${path}/:id`, (request, response) => {
      remove(existing(request));
      response.sendStatus(204);
    });
}
